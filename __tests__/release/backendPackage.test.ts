import {CALLABLE_NAMES} from '@zuckerl/contracts';
import {listFiles} from './projectFiles';
import {createTemporaryCopy} from './temporaryCopy';

const {runCommand} = createTemporaryCopy(listFiles('backend/dist'));

it('installs outside the checkout and exports every callable', async () => {
  await runCommand('npm', [
    'install',
    '--no-audit',
    '--no-fund',
    '--prefer-offline',
  ]);

  const output = await runCommand(process.execPath, [
    '--print',
    'JSON.stringify(Object.keys(require("./")))',
  ]);

  expect(JSON.parse(output)).toEqual(expect.arrayContaining(CALLABLE_NAMES));
});
