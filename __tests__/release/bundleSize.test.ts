import {statSync} from 'node:fs';
import {listFiles} from './projectFiles';

const MEGABYTE = 1_000_000;

function getByteCount(directory: string): number {
  return listFiles(directory).reduce(
    (byteCount, filePath) => byteCount + statSync(filePath).size,
    0,
  );
}

// The bundle is Hermes bytecode, except on Arm Linux, which has no Hermes compiler.
it.each(['ios', 'android'])('keeps the %s bundle within 6 MB', platform => {
  expect(getByteCount(`dist/_expo/static/js/${platform}`)).toBeLessThanOrEqual(
    6 * MEGABYTE,
  );
});

it('keeps the bundled assets within 3 MB', () => {
  expect(getByteCount('dist/assets')).toBeLessThanOrEqual(3 * MEGABYTE);
});
