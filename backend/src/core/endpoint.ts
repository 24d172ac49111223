import {
  callableContracts,
  omitUndefined,
  type CallableAccess,
  type CallableInput,
  type CallableName,
  type CallableResponse,
} from '@zuckerl/contracts';
import {HttpsError} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type {MemoryOption} from 'firebase-functions/options';
import {authorizeCaller, type CallerByAccess, type CallerToken} from './caller';
import type {SecretName} from './configuration';
import {parseInput} from './parseInput';
import {createRefusal} from './refusal';
import {
  createServerContext,
  type ServerContext,
  type ServerEnvironment,
} from './serverContext';

export interface CallContext<Name extends CallableName> extends ServerContext {
  caller: CallerByAccess[CallableAccess<Name>];
}

interface Endpoint<Name extends CallableName> {
  handleRequest: (
    context: CallContext<Name>,
    request: CallableInput<Name>,
  ) => Promise<CallableResponse<Name>> | CallableResponse<Name>;
  secrets?: SecretName[];
  memory?: MemoryOption;
  timeoutSeconds?: number;
}

export type Endpoints = {[Name in CallableName]: Endpoint<Name>};

function containsUndefined(value: unknown): boolean {
  return typeof value === 'object' && value !== null
    ? Object.values(value).some(containsUndefined)
    : value === undefined;
}

/** Runs a handler behind the authentication, role check, validation and error mapping. */
export async function invokeEndpoint<Name extends CallableName>(
  environment: ServerEnvironment,
  endpoints: Endpoints,
  {
    name,
    token,
    data,
  }: {name: Name; token: CallerToken | undefined; data: unknown},
): Promise<CallableResponse<Name>> {
  const {access, schema} = callableContracts[name];
  const {handleRequest, secrets}: Endpoint<Name> = endpoints[name];
  try {
    const caller = await authorizeCaller(environment.auth, access, token);
    const request = parseInput(schema, data ?? {}) as CallableInput<Name>;
    const context = {
      ...createServerContext(environment, secrets),
      caller,
    } as CallContext<Name>;
    const response = await handleRequest(context, request);
    // Copying a page of records takes longer than finding them.
    return containsUndefined(response) ? omitUndefined(response) : response;
  } catch (error) {
    if (error instanceof HttpsError) {
      throw error;
    }
    // The request is not logged: it can hold coordinates and sign-in codes.
    logger.error(`${name} failed`, error);
    throw createRefusal('server-error', `${name} failed`);
  }
}
