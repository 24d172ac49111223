const {version} = require('../../package.json');

// The slug and the scheme are those of the development build that opens this project.
module.exports = {
  name: 'Zuckerl',
  slug: 'zuckerl',
  version,
  scheme: 'zuckerl',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};
