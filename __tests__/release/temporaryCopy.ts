import {execFile} from 'node:child_process';
import {cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {DEMO_PROJECT_ID} from '../../dev/environments';
import {PROJECT_DIRECTORY} from './projectFiles';

/** Stops Expo and the Admin SDK from contacting their services. */
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  GCLOUD_PROJECT: DEMO_PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};

interface TemporaryCopy {
  directory: string;
  /** Resolves to the command's standard output. */
  runCommand: (
    executable: string,
    commandArguments: string[],
    variables?: Record<string, string>,
  ) => Promise<string>;
}

/** Copies project paths into a directory outside the checkout, until the test file ends. */
export function createTemporaryCopy(sourcePaths: string[]): TemporaryCopy {
  const directory = mkdtempSync(path.join(tmpdir(), 'zuckerl-'));
  afterAll(() => rmSync(directory, {recursive: true}));
  for (const sourcePath of sourcePaths) {
    cpSync(
      path.resolve(PROJECT_DIRECTORY, sourcePath),
      path.join(directory, path.basename(sourcePath)),
      {recursive: true},
    );
  }
  return {
    directory,
    async runCommand(executable, commandArguments, variables) {
      const {stdout} = await promisify(execFile)(executable, commandArguments, {
        cwd: directory,
        env: {...process.env, ...OFFLINE_VARIABLES, ...variables},
      });
      return stdout;
    },
  };
}
