import type {Firestore} from 'firebase-admin/firestore';

const EMULATOR_EXPIRY_MESSAGE = 'Transaction is invalid or closed';

/**
 * The SDK retries an expired transaction, but recognises it by production's error message. This
 * adds one retry for the emulator's message, which a slow machine provokes under load.
 */
export function retryExpiredTransactions(firestore: Firestore): void {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (updateFunction, options) =>
    runTransaction(updateFunction, options).catch((error: Error) => {
      if (!error.message.includes(EMULATOR_EXPIRY_MESSAGE)) {
        throw error;
      }
      return runTransaction(updateFunction, options);
    });
}
