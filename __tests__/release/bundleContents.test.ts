import {readFileSync} from 'node:fs';
import {FUNCTIONS_REGION} from '@zuckerl/contracts';
import {build} from 'esbuild';
import {OFFERS} from '../../dev/demo/demoOffers';
import {createBackendSecrets} from '../../dev/emulators/backendVariables';
import {DEMO_PROJECT_ID, getPorts, LOOPBACK_HOST} from '../../dev/environments';
import {TEST_LOGINS} from '../../dev/testLogins';
import {listFiles, PROJECT_DIRECTORY} from './projectFiles';

const EMULATOR_ADDRESSES = (['development', 'test', 'bench'] as const)
  .map(getPorts)
  .flatMap(({auth, firestore, functions, standIns, smtp}) => [
    auth,
    firestore,
    functions,
    standIns,
    smtp,
  ])
  .flatMap(port => [`${LOOPBACK_HOST}:${port}`, `localhost:${port}`]);

const DEVELOPMENT_STRINGS = {
  'test login': Object.values(TEST_LOGINS).flatMap(({email, password}) => [
    email,
    password,
  ]),
  'emulator address': [DEMO_PROJECT_ID, ...EMULATOR_ADDRESSES],
  'development secret': Object.values(
    createBackendSecrets(getPorts('development')),
  ),
  'demo offer': OFFERS.map(({id}) => id),
};

function findStrings(directory: string, candidates: string[]): string[] {
  const contents = listFiles(directory).map(filePath => readFileSync(filePath));
  return candidates.filter(candidate =>
    contents.some(content => content.includes(candidate)),
  );
}

/** Minified bundles keep no file names, so the imports are followed from the entry point. */
async function listImportedFiles(entryPoint: string): Promise<string[]> {
  const {metafile} = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPoint],
    bundle: true,
    packages: 'external',
    loader: {
      '.css': 'empty',
      '.png': 'empty',
      '.svg': 'empty',
      '.ttf': 'empty',
      '.webp': 'empty',
    },
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  return Object.keys(metafile.inputs);
}

describe.each([
  ['iOS', 'index.ts', 'dist/_expo/static/js/ios'],
  ['Android', 'index.ts', 'dist/_expo/static/js/android'],
  ['backend', 'backend/src/index.ts', 'backend/dist'],
  ['back office', 'backoffice/src/main.tsx', 'backoffice/dist'],
])('%s bundle', (_name, entryPoint, outputDirectory) => {
  it('stores its strings as searchable text', () => {
    expect(findStrings(outputDirectory, [FUNCTIONS_REGION])).toEqual([
      FUNCTIONS_REGION,
    ]);
  });

  it.each(Object.entries(DEVELOPMENT_STRINGS))(
    'contains no %s',
    (_kind, candidates) => {
      expect(findStrings(outputDirectory, candidates)).toEqual([]);
    },
  );

  it('imports nothing from dev/', async () => {
    const importedFiles = await listImportedFiles(entryPoint);

    expect(
      importedFiles.filter(filePath => filePath.startsWith('dev/')),
    ).toEqual([]);
  });
});
