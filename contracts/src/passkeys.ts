import {object} from 'yup';
import type {CallableContracts, EmptyResponse, Page} from './callableContract';
import {emptyRequestSchema, idField, longTextField, titleField} from './fields';

export interface Passkey {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt?: string;
}

export interface PasskeyChallenge {
  challengeId: string;
  /** WebAuthn creation or request options in their JSON serialisation. */
  optionsJson: string;
}

export interface PasskeyResponses {
  /** Refused with `not-verified` unless the account has a verified address or number. */
  startPasskeyRegistration: PasskeyChallenge;
  finishPasskeyRegistration: Passkey;
  startPasskeySignIn: PasskeyChallenge;
  /** Refused with `invalid-passkey`. */
  finishPasskeySignIn: {customToken: string};
  listPasskeys: Page<Passkey>;
  removePasskey: EmptyResponse;
}

const ceremonySchema = object({
  challengeId: idField.required(),
  /** The authenticator's `PublicKeyCredential` in its JSON serialisation. */
  credentialJson: longTextField.required(),
});

export const passkeyCallables = {
  startPasskeyRegistration: {access: 'account', schema: emptyRequestSchema},
  finishPasskeyRegistration: {
    access: 'account',
    schema: ceremonySchema.shape({name: titleField.required()}),
  },
  startPasskeySignIn: {access: 'public', schema: emptyRequestSchema},
  finishPasskeySignIn: {access: 'public', schema: ceremonySchema},
  listPasskeys: {access: 'token', schema: emptyRequestSchema},
  removePasskey: {
    access: 'account',
    schema: object({passkeyId: idField.required()}),
  },
} satisfies CallableContracts<PasskeyResponses>;
