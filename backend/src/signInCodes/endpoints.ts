import type {CallableResponse} from '@zuckerl/contracts';
import type {Endpoints} from '../core/endpoint';
import type {ServerContext} from '../core/serverContext';
import {requestSignInCode} from './requestSignInCode';
import {verifySignInCode} from './verifySignInCode';

function getSignInMethods({
  configuration: {getSetting},
}: ServerContext): CallableResponse<'getSignInMethods'> {
  return {
    isPhoneAvailable: Boolean(getSetting('SMS_GATEWAY_TEMPLATE')),
    isPasskeyAvailable: Boolean(
      getSetting('PASSKEY_RP_ID') && getSetting('PASSKEY_ORIGINS'),
    ),
  };
}

export const signInCodeEndpoints = {
  getSignInMethods: {handleRequest: getSignInMethods},
  requestSignInCode: {
    handleRequest: requestSignInCode,
    secrets: ['SIGN_IN_CODE_SECRET', 'SMTP_URL'],
  },
  verifySignInCode: {
    handleRequest: verifySignInCode,
    secrets: ['SIGN_IN_CODE_SECRET'],
  },
} satisfies Partial<Endpoints>;
