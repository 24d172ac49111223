import {readdirSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the absolute paths of all files under `directory`, which is relative to the project. */
export function listFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
    withFileTypes: true,
  })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));
}
