import type {Endpoints} from '../core/endpoint';
import {listPasskeys, removePasskey} from './passkeyList';
import {
  finishPasskeyRegistration,
  startPasskeyRegistration,
} from './registration';
import {finishPasskeySignIn, startPasskeySignIn} from './signIn';

export const passkeyEndpoints = {
  startPasskeyRegistration: {handleRequest: startPasskeyRegistration},
  finishPasskeyRegistration: {handleRequest: finishPasskeyRegistration},
  startPasskeySignIn: {handleRequest: startPasskeySignIn},
  finishPasskeySignIn: {handleRequest: finishPasskeySignIn},
  listPasskeys: {handleRequest: listPasskeys},
  removePasskey: {handleRequest: removePasskey},
} satisfies Partial<Endpoints>;
