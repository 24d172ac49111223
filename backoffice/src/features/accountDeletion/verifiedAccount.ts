import {
  inMemoryPersistence,
  setPersistence,
  type Auth,
  type UserCredential,
} from 'firebase/auth';

export interface VerifiedAccount {
  /** The email address or phone number. */
  address: string;
  wasPasswordRemoved?: boolean;
}

/** Runs `signIn` without storing the session, because the page may be open on a shared computer. */
export async function signInTemporarily(
  auth: Auth,
  signIn: () => Promise<UserCredential>,
): Promise<VerifiedAccount> {
  await setPersistence(auth, inMemoryPersistence);
  const {user} = await signIn();
  return {address: user.email ?? user.phoneNumber ?? ''};
}
