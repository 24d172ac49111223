import type {Language} from '@zuckerl/contracts';
import type {Unsubscribe} from './subscription';

export interface SessionUser {
  userId: string;
  email: string | null;
  phoneNumber: string | null;
  /** Whether the account has a verified address or a phone number. */
  isVerified: boolean;
}

export type AuthFailureReason =
  | 'wrong-credentials'
  | 'invalid-email'
  | 'email-in-use'
  | 'weak-password'
  | 'account-disabled'
  | 'rate-limited'
  | 'offline'
  | 'timeout'
  | 'unknown';

export class AuthFailure extends Error {
  readonly reason: AuthFailureReason;

  constructor(reason: AuthFailureReason) {
    super(`authentication failed: ${reason}`);
    this.name = 'AuthFailure';
    this.reason = reason;
  }
}

/** Each request rejects with an `AuthFailure`, at the latest after the request timeout. */
export interface AuthGateway {
  /** Reports the stored user once it is restored, and each change after that. */
  onUserChange: (listener: (user: SessionUser | null) => void) => Unsubscribe;
  signInWithPassword: (email: string, password: string) => Promise<void>;
  signInWithCustomToken: (customToken: string) => Promise<void>;
  createAccount: (email: string, password: string) => Promise<void>;
  sendVerificationMail: (language: Language) => Promise<void>;
  sendPasswordResetMail: (email: string, language: Language) => Promise<void>;
  /** Reloads the user. A deleted, disabled or revoked account is signed out. */
  refreshUser: () => Promise<void>;
  /** Needs no network. */
  signOut: () => Promise<void>;
}
