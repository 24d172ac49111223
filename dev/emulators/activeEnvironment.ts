import {
  getPorts,
  LOOPBACK_HOST,
  parseEnvironmentName,
  type Ports,
} from '../environments';

export interface ActiveEnvironment {
  host: string;
  ports: Ports;
}

/**
 * Reads the variables that runWithEmulators.ts sets for the command that it runs. `expo export`
 * inlines and caches their values, so an export with other values needs `--clear`.
 */
export function getActiveEnvironment(): ActiveEnvironment {
  return {
    host: process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK_HOST,
    ports: getPorts(
      parseEnvironmentName(process.env.EXPO_PUBLIC_DEV_ENVIRONMENT),
    ),
  };
}
