import {randomInt} from 'node:crypto';
import {
  SIGN_IN_CODE_LENGTH,
  type CallableInput,
  type CallableResponse,
} from '@zuckerl/contracts';
import type {ServerContext} from '../core/serverContext';
import {buildCodeMessage, CODE_LIFETIME_MINUTES} from './codeMessage';
import {runWithinDailyLimit} from './dailyTotal';
import {addRequest, removeRequest, RESEND_LIMIT} from './rateLimits';
import {parseRecipient} from './recipient';
import {hashCode, updateSignInState} from './signInStateStore';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Never reads Auth, so the response cannot reveal whether the account exists. */
export async function requestSignInCode(
  context: ServerContext,
  {language = 'de', ...request}: CallableInput<'requestSignInCode'>,
): Promise<CallableResponse<'requestSignInCode'>> {
  const {configuration, mailSender, getCurrentTime} = context;
  const recipient = parseRecipient(request);
  const code = generateCode();
  const {mailAddress, content} = buildCodeMessage(
    configuration,
    recipient,
    code,
    language,
  );
  const requestTime = getCurrentTime().getTime();

  // The request is counted before the mail is sent, so that parallel requests send one mail.
  await updateSignInState(context, recipient, state =>
    addRequest(state, requestTime),
  );
  try {
    await runWithinDailyLimit(context, recipient.channel, () =>
      mailSender.sendMail(mailAddress, content),
    );
  } catch (error) {
    await updateSignInState(context, recipient, state =>
      removeRequest(state, requestTime),
    );
    throw error;
  }

  // The earlier code stays valid until its replacement is sent.
  const activeCode = {
    hash: hashCode(configuration, recipient, code),
    expiryTime: requestTime + CODE_LIFETIME_MINUTES * 60 * 1000,
    attemptCount: 0,
  };
  await updateSignInState(context, recipient, state => ({
    ...state,
    activeCode,
  }));
  return {resendAfterSeconds: RESEND_LIMIT.windowSeconds};
}
