import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import {
  AuthFailure,
  type AuthFailureReason,
  type AuthGateway,
  type SessionUser,
} from '@/shared/services/authGateway';
import {applyRequestTimeout} from '@/shared/utils/applyRequestTimeout';

const FAILURE_REASONS: Partial<Record<string, AuthFailureReason>> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: 'wrong-credentials',
  [AuthErrorCodes.INVALID_PASSWORD]: 'wrong-credentials',
  [AuthErrorCodes.USER_DELETED]: 'wrong-credentials',
  [AuthErrorCodes.INVALID_EMAIL]: 'invalid-email',
  [AuthErrorCodes.EMAIL_EXISTS]: 'email-in-use',
  [AuthErrorCodes.WEAK_PASSWORD]: 'weak-password',
  [AuthErrorCodes.USER_DISABLED]: 'account-disabled',
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: 'rate-limited',
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: 'offline',
};

function convertToSessionUser({
  uid,
  email,
  phoneNumber,
  emailVerified,
}: User): SessionUser {
  return {
    userId: uid,
    email,
    phoneNumber,
    isVerified: emailVerified || phoneNumber !== null,
  };
}

async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  const mappedRequest = request.catch(({code = ''}: {code?: string}) => {
    throw new AuthFailure(FAILURE_REASONS[code] ?? 'unknown');
  });
  await applyRequestTimeout(mappedRequest, new AuthFailure('timeout'));
}

export function createFirebaseAuthGateway(auth: Auth): AuthGateway {
  return {
    onUserChange: listener =>
      onIdTokenChanged(auth, user =>
        listener(user && convertToSessionUser(user)),
      ),
    signInWithPassword: (email, password) =>
      awaitAuthRequest(signInWithEmailAndPassword(auth, email, password)),
    signInWithCustomToken: customToken =>
      awaitAuthRequest(signInWithCustomToken(auth, customToken)),
    createAccount: (email, password) =>
      awaitAuthRequest(createUserWithEmailAndPassword(auth, email, password)),
    async sendVerificationMail(language) {
      if (auth.currentUser) {
        auth.languageCode = language;
        await awaitAuthRequest(sendEmailVerification(auth.currentUser));
      }
    },
    sendPasswordResetMail(email, language) {
      auth.languageCode = language;
      return awaitAuthRequest(sendPasswordResetEmail(auth, email));
    },
    async refreshUser() {
      if (auth.currentUser) {
        await awaitAuthRequest(auth.currentUser.reload());
      }
    },
    signOut: () => signOut(auth),
  };
}
