import {ApiError, type ApiClient, type Language} from '@zuckerl/contracts';
import type {CodeRecipient, SentCode} from '../types/signInCode';

/** The server's minimum interval between two codes for one recipient. */
const RESEND_INTERVAL_SECONDS = 60;

/** A refusal within the resend interval means that a valid code was just sent, so it counts as success. */
function acceptRecentCode(error: unknown): {resendAfterSeconds: number} {
  const retryAfterSeconds =
    error instanceof ApiError ? error.details.retryAfterSeconds : undefined;
  if (!retryAfterSeconds || retryAfterSeconds > RESEND_INTERVAL_SECONDS) {
    throw error;
  }
  return {resendAfterSeconds: retryAfterSeconds};
}

export async function sendSignInCode(
  apiClient: ApiClient,
  {channel, address}: CodeRecipient,
  language: Language,
): Promise<SentCode> {
  const {resendAfterSeconds} = await apiClient
    .call('requestSignInCode', {[channel]: address, language})
    .catch(acceptRecentCode);
  return {channel, address, resendTime: Date.now() + resendAfterSeconds * 1000};
}
