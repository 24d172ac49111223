import {createApiClient, REQUEST_TIMEOUT_MS} from '@zuckerl/contracts';
import type {Auth} from 'firebase/auth';
import {httpsCallable, type Functions} from 'firebase/functions';
import type {AppServices} from '@/shared/services/appServices';
import {createFirebaseAuthGateway} from './firebaseAuthGateway';

export type FirebaseServices = Pick<AppServices, 'authGateway' | 'apiClient'>;

export function createFirebaseServices(
  auth: Auth,
  functions: Functions,
): FirebaseServices {
  return {
    authGateway: createFirebaseAuthGateway(auth),
    apiClient: createApiClient((name, request) =>
      httpsCallable(functions, name, {timeout: REQUEST_TIMEOUT_MS})(request),
    ),
  };
}
