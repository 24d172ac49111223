import type {CallableName} from '@zuckerl/contracts';
import type {Unsubscribe} from '@/shared/services/subscription';
import {LOOPBACK_HOST} from '../../../dev/environments';
import {createEmitter} from '../../../dev/standIns/emitter';

/** The app reaches the emulators by this name, which tells its requests from the test's own. */
export const PHONE_HOST = 'localhost';

/** `lost-response` lets the server commit first; `no-response` never settles. */
export type NetworkFault =
  'no-network' | 'timeout' | 'server-error' | 'lost-response' | 'no-response';

export interface PhoneNetwork {
  /** Every callable request of the app, in order. */
  calls: {name: CallableName; request: Record<string, unknown>}[];
  /** Switches airplane mode off and on. */
  setConnected: (isConnected: boolean) => void;
  /** Applies `fault` to one callable, to Firebase Auth or to all requests, until it is set to null. */
  setFault: (
    target: CallableName | 'auth' | 'all',
    fault: NetworkFault | null,
  ) => void;
  /** Answers a callable with `result`, for a state that the shared emulator project cannot be in. */
  setResponse: (name: CallableName, result: unknown) => void;
  onConnectivityChange: (
    listener: (isConnected: boolean) => void,
  ) => Unsubscribe;
}

const nodeFetch = globalThis.fetch;

async function sendWithFault(
  fault: NetworkFault | null | undefined,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  switch (fault) {
    case 'no-network':
      throw new TypeError('Network request failed');
    case 'timeout':
      return Response.json({}, {status: 504});
    case 'server-error':
      return Response.json(
        {error: {status: 'INTERNAL', details: {reason: 'server-error'}}},
        {status: 500},
      );
    case 'lost-response':
      await sendRequest();
      throw new TypeError('Network request failed');
    case 'no-response':
      return new Promise(() => undefined);
    default:
      return sendRequest();
  }
}

/** Replaces the global `fetch`, so that the real Firebase SDK runs over a controllable network. */
export function installPhoneNetwork(): PhoneNetwork {
  const calls: PhoneNetwork['calls'] = [];
  const faults = new Map<string, NetworkFault | null>();
  const results = new Map<string, unknown>();
  const connectivityChanges = createEmitter<boolean>();
  let isConnected = true;

  globalThis.fetch = (input, options) => {
    const url = String(input);
    if (!url.startsWith(`http://${PHONE_HOST}:`)) {
      return nodeFetch(input, options);
    }
    const target = url.includes('.googleapis.com/')
      ? 'auth'
      : (url.split('/').at(-1) as CallableName);
    if (target !== 'auth') {
      calls.push({
        name: target,
        request: JSON.parse(String(options?.body)).data,
      });
    }
    const fault = isConnected
      ? (faults.get(target) ?? faults.get('all'))
      : 'no-network';
    return sendWithFault(fault, async () =>
      results.has(target)
        ? Response.json({result: results.get(target)})
        : nodeFetch(url.replace(PHONE_HOST, LOOPBACK_HOST), options),
    );
  };

  return {
    calls,
    setConnected(newValue) {
      isConnected = newValue;
      connectivityChanges.emit(newValue);
    },
    setFault: (target, fault) => void faults.set(target, fault),
    setResponse: (name, result) => void results.set(name, result),
    onConnectivityChange(listener) {
      listener(isConnected);
      return connectivityChanges.subscribe(listener);
    },
  };
}
