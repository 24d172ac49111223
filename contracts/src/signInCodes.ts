import {object} from 'yup';
import type {CallableContracts} from './callableContract';
import {emailField, emptyRequestSchema, idField, textField} from './fields';
import {languageField} from './profiles';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_PHONE_LENGTH = 30;

export const signInCodeField = textField
  .required()
  .matches(/^\d{6}$/, {name: 'code', message: '${path} must have 6 digits'});

/** The server parses the number; one that is not an Austrian mobile violates the rule `phone`. */
export const phoneField = textField.max(MAX_PHONE_LENGTH);

const recipientSchema = object({
  phone: phoneField,
  email: emailField.test(
    'required',
    'exactly one of email and phone is required',
    (email, {parent}) =>
      Boolean(email) !== Boolean((parent as {phone: unknown}).phone),
  ),
});

export interface SignInCodeResponses {
  getSignInMethods: {isPhoneAvailable: boolean; isPasskeyAvailable: boolean};
  /** Refusals: `rate-limited`, `delivery-failed`, `not-configured`. */
  requestSignInCode: {resendAfterSeconds: number};
  /** Refusals: `invalid-code`, `code-expired`, `rate-limited`. */
  verifySignInCode: {customToken: string; wasPasswordRemoved: boolean};
}

export const signInCodeCallables = {
  getSignInMethods: {access: 'public', schema: emptyRequestSchema},
  requestSignInCode: {
    access: 'public',
    schema: recipientSchema.shape({language: languageField}),
  },
  verifySignInCode: {
    access: 'public',
    // Until the code expires, a retry with the same requestId succeeds again.
    schema: recipientSchema.shape({code: signInCodeField, requestId: idField}),
  },
} satisfies CallableContracts<SignInCodeResponses>;
