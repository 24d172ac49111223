import {readdirSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** The absolute paths of the files under the project's `directory`, except source maps, which are not shipped. */
export function listFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile() && !entry.name.endsWith('.map'))
    .map(entry => path.join(entry.parentPath, entry.name));
}
