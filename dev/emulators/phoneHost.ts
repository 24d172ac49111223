import {networkInterfaces} from 'node:os';

function listNetworkAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => address);
}

/** Validates DEV_HOST: the servers listen on it and the phone connects to it. */
export function parsePhoneHost(
  devHost: string | undefined,
  networkAddresses = listNetworkAddresses(),
): string {
  if (!devHost || !networkAddresses.includes(devHost)) {
    throw new Error(
      `DEV_HOST must be this computer's IPv4 address in the phone's network (available: ${networkAddresses.join(', ') || 'none'}), but is ${devHost || 'not set'}`,
    );
  }
  return devHost;
}
