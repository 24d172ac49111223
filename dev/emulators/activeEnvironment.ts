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

/** Reads the variables that runWithEmulators.ts sets for the command that it runs. */
export function getActiveEnvironment(): ActiveEnvironment {
  return {
    host: process.env.EXPO_PUBLIC_DEV_HOST || LOOPBACK_HOST,
    ports: getPorts(
      parseEnvironmentName(process.env.EXPO_PUBLIC_DEV_ENVIRONMENT),
    ),
  };
}
