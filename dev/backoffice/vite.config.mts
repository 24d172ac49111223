import {defineConfig, mergeConfig} from 'vite';
import backofficeConfig from '../../backoffice/vite.config.mjs';
import {getPorts, LOOPBACK_HOST, parseEnvironmentName} from '../environments';

const environmentName = parseEnvironmentName(
  process.env.EXPO_PUBLIC_DEV_ENVIRONMENT,
);
const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
const ports = getPorts(environmentName);

export default mergeConfig(
  backofficeConfig,
  defineConfig({
    publicDir: '../../backoffice/public',
    cacheDir: `../../node_modules/.vite/${environmentName}`,
    clearScreen: false,
    define: {EMULATOR_ADDRESS: JSON.stringify({host, ports})},
    server: {host, port: ports.backoffice, strictPort: true},
  }),
);
