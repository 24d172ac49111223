const STORE_KEY = 'scanner.attempts';
const RETENTION_MS = 12 * 60 * 60 * 1000;

/** What this device knows about a code that it has sent. */
export interface ScanAttempt {
  code: string;
  requestId: string;
  /** The device's clock at the first request, in milliseconds. */
  startTime: number;
  /** Whether the device has shown the code as accepted. */
  wasAccepted: boolean;
}

/** The part of react-admin's store that keeps the attempts across page loads. */
export interface AttemptStore {
  getItem: (key: string) => ScanAttempt[] | undefined;
  setItem: (key: string, attempts: ScanAttempt[]) => void;
}

function readAttempts(store: AttemptStore, currentTime: number): ScanAttempt[] {
  return (store.getItem(STORE_KEY) ?? []).filter(
    ({startTime}) => currentTime - startTime < RETENTION_MS,
  );
}

export function findAttempt(
  store: AttemptStore,
  code: string,
  currentTime: number,
): ScanAttempt | undefined {
  return readAttempts(store, currentTime).find(
    attempt => attempt.code === code,
  );
}

export function saveAttempt(
  store: AttemptStore,
  attempt: ScanAttempt,
  currentTime: number,
): void {
  const otherAttempts = readAttempts(store, currentTime).filter(
    ({code}) => code !== attempt.code,
  );
  store.setItem(STORE_KEY, [...otherAttempts, attempt]);
}
