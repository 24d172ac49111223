import type {Endpoints} from '../core/endpoint';
import {readProfile} from './profileStore';
import {unregisterPushToken} from './pushTokens';
import {saveProfile} from './saveProfile';

export const profileEndpoints = {
  getProfile: {
    handleRequest: ({firestore, caller}) =>
      readProfile(firestore, caller.userId),
  },
  saveProfile: {handleRequest: saveProfile},
  unregisterPushToken: {handleRequest: unregisterPushToken},
} satisfies Partial<Endpoints>;
