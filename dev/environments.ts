export const DEMO_PROJECT_ID = 'demo-zuckerl';
export const LOOPBACK_HOST = '127.0.0.1';

const developmentPorts = {
  preview: 8081,
  backoffice: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 1080,
  smtp: 1025,
  /** Serves the demo covers and the stand-in push relay. */
  standIns: 8090,
  firestoreWebSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  inspector: 9229,
};

export type Ports = typeof developmentPorts;

/** Tests and benchmarks use their own ports, so they never touch the development data. */
const PORT_OFFSETS = {development: 0, test: 10_000, bench: 20_000};

export type EnvironmentName = keyof typeof PORT_OFFSETS;

export function parseEnvironmentName(
  name: string | undefined,
): EnvironmentName {
  if (name === undefined || !(name in PORT_OFFSETS)) {
    throw new Error(
      `the environment name must be one of ${Object.keys(PORT_OFFSETS).join(', ')}, but is ${String(name)}`,
    );
  }
  return name as EnvironmentName;
}

export function getPorts(environmentName: EnvironmentName): Ports {
  const entries = Object.entries(developmentPorts).map(([name, port]) => [
    name,
    port + PORT_OFFSETS[environmentName],
  ]);
  return Object.fromEntries(entries) as Ports;
}
