import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import backendManifest from '../package.json';

export const BACKEND_DIRECTORY = path.resolve(__dirname, '..');

/** The Functions runtime must load these itself; everything else is bundled. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export function createBundleOptions(
  outputDirectory: string,
  entryPoint = path.join(BACKEND_DIRECTORY, 'src/index.ts'),
): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    logLevel: 'warning',
  };
}

export async function writeBundleManifest(
  outputDirectory: string,
): Promise<void> {
  const manifest = {
    name: 'zuckerl-functions',
    version: backendManifest.version,
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map(name => [name, backendManifest.dependencies[name]]),
    ),
  };
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
