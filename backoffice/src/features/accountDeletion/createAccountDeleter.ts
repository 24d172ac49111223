import {getErrorReason, type ApiClient} from '@zuckerl/contracts';

/**
 * Creates a function that deletes the signed-in account and can be retried. After a deletion whose
 * response was lost, the retry is refused with `unauthenticated`, which then means success.
 */
export function createAccountDeleter(api: ApiClient): () => Promise<void> {
  let hasUnansweredRequest = false;

  return async function deleteAccount() {
    try {
      await api.call('deleteAccount', {});
    } catch (error) {
      const reason = getErrorReason(error);
      if (reason === 'unauthenticated' && hasUnansweredRequest) {
        return;
      }
      hasUnansweredRequest ||= reason === 'offline';
      throw error;
    }
  };
}
