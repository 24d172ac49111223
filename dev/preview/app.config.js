const {version} = require('../../package.json');

module.exports = {
  name: 'Zuckerl',
  slug: 'zuckerl-preview',
  version,
  scheme: 'zuckerl',
  platforms: ['web'],
  web: {output: 'single'},
};
