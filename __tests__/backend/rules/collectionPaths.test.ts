import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {CONTENT_COLLECTION_NAMES} from '@zuckerl/contracts';
import {SERVER_ONLY_COLLECTION_PATHS} from './collectionPaths';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../backend/src');

/** Captures the path argument of `getCollection(firestore, …)` and `.collection(…)`. */
const COLLECTION_CALL_PATTERN =
  /(?:\bgetCollection(?:<[^(]*>)?\(\s*[\w.]+,|\.collection(?:Group)?\()\s*([^,)\s]+)/g;

/** Any other identifier is reported as a path, so that it fails the comparison. */
const PATHS_BY_PARAMETER_NAME: Record<string, string[]> = {
  collectionName: CONTENT_COLLECTION_NAMES,
  collectionPath: [],
};

function findCollectionPaths(fileName: string): string[] {
  const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  return [...source.matchAll(COLLECTION_CALL_PATTERN)].flatMap(
    ([, argument = '']) =>
      PATHS_BY_PARAMETER_NAME[argument] ??
      argument.replace(/['`]/g, '').replace(/\$\{.*?\}/g, 'parent'),
  );
}

describe('the collections of the rules tests', () => {
  it('are the collections that the backend uses', () => {
    const usedPaths = readdirSync(SOURCE_DIRECTORY, {
      recursive: true,
      encoding: 'utf8',
    })
      .filter(fileName => fileName.endsWith('.ts'))
      .flatMap(findCollectionPaths);

    expect(['profiles', ...SERVER_ONLY_COLLECTION_PATHS].sort()).toEqual(
      [...new Set(usedPaths)].sort(),
    );
  });
});
