import {rm} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'esbuild';
import {
  BACKEND_DIRECTORY,
  createBundleOptions,
  writeBundleManifest,
} from './bundleOptions';

async function buildBackend(): Promise<void> {
  const outputDirectory = path.join(BACKEND_DIRECTORY, 'dist');
  await rm(outputDirectory, {recursive: true, force: true});
  await writeBundleManifest(outputDirectory);
  await build(createBundleOptions(outputDirectory));
}

void buildBackend();
