import type {UserRecord} from 'firebase-admin/auth';
import {hasErrorCode} from './hasErrorCode';

/** Resolves an Auth lookup to null when no user matches. */
export async function findUser(
  lookup: Promise<UserRecord>,
): Promise<UserRecord | null> {
  try {
    return await lookup;
  } catch (error) {
    if (hasErrorCode(error, 'auth/user-not-found')) {
      return null;
    }
    throw error;
  }
}
