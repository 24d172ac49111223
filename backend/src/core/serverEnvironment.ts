import {initializeApp, type App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {EnvironmentVariables} from './configuration';
import type {ServerEnvironment} from './serverContext';

let defaultEnvironment: ServerEnvironment | undefined;

export function createServerEnvironment(
  app: App,
  variables: EnvironmentVariables,
): ServerEnvironment {
  const firestore = getFirestore(app);
  firestore.settings({ignoreUndefinedProperties: true});
  return {
    firestore,
    auth: getAuth(app),
    getCurrentTime: () => new Date(),
    variables,
  };
}

/** Created at the first call, because a deployment loads this module without credentials. */
export function getDefaultEnvironment(): ServerEnvironment {
  defaultEnvironment ??= createServerEnvironment(
    initializeApp(),
    process.env as EnvironmentVariables,
  );
  return defaultEnvironment;
}
