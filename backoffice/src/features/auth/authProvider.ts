import {ApiError, type ApiClient} from '@zuckerl/contracts';
import {signInWithEmailAndPassword, signOut, type Auth} from 'firebase/auth';
import type {AuthProvider} from 'react-admin';
import type {Credentials} from '../../shared/forms/credentialsSchema';

export function createAuthProvider(auth: Auth, api: ApiClient): AuthProvider {
  return {
    async login({email, password}: Credentials) {
      await signInWithEmailAndPassword(auth, email.trim(), password);
      if (!(await api.call('getStaffIdentity', {}))) {
        await signOut(auth);
        throw new ApiError('forbidden', 'the account has no staff role');
      }
    },
    logout: () => signOut(auth),
    async checkAuth() {
      await auth.authStateReady();
      if (!auth.currentUser) {
        // react-admin shows the message as a translation key.
        throw new Error('errors.unauthenticated');
      }
    },
    // recheckRoleOnRefusal handles refusals, including those outside the data provider.
    checkError: () => Promise.resolve(),
  };
}
