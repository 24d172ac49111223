import {
  createApiClient,
  FUNCTIONS_REGION,
  REQUEST_TIMEOUT_MS,
  type ApiClient,
} from '@zuckerl/contracts';
import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {
  browserLocalPersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import {getFunctions, httpsCallable, type Functions} from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
}

export function createFirebaseServices(
  options: FirebaseOptions,
): FirebaseServices {
  const app = initializeApp(options);
  return {
    // Unlike getAuth, this omits the popup resolver, which loads a script from Google.
    auth: initializeAuth(app, {persistence: browserLocalPersistence}),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createCallableClient(functions: Functions): ApiClient {
  return createApiClient((name, request) =>
    httpsCallable(functions, name, {timeout: REQUEST_TIMEOUT_MS})(request),
  );
}
