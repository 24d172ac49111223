import {FUNCTIONS_REGION, type CallableName} from '@zuckerl/contracts';
import {onCall, type HttpsFunction} from 'firebase-functions/https';
import {invokeEndpoint, type Endpoints} from './endpoint';
import {getDefaultEnvironment} from './serverEnvironment';

function createCallableFunction(
  endpoints: Endpoints,
  name: CallableName,
): HttpsFunction {
  const {
    secrets = [],
    memory = '256MiB',
    timeoutSeconds = 60,
  } = endpoints[name];
  return onCall(
    {region: FUNCTIONS_REGION, secrets, memory, timeoutSeconds},
    ({auth, data}) =>
      invokeEndpoint(getDefaultEnvironment(), endpoints, {
        name,
        token: auth && {uid: auth.uid, auth_time: auth.token.auth_time},
        data,
      }),
  );
}

export function createCallableFunctions(
  endpoints: Endpoints,
): Record<string, HttpsFunction> {
  const names = Object.keys(endpoints) as CallableName[];
  return Object.fromEntries(
    names.map(name => [name, createCallableFunction(endpoints, name)]),
  );
}
