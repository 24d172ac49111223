import {createHmac} from 'node:crypto';
import {Timestamp} from 'firebase-admin/firestore';
import {tryWrite} from '../core/conditionalWrites';
import type {Configuration} from '../core/configuration';
import {getCollection} from '../core/getCollection';
import type {ServerContext} from '../core/serverContext';
import type {Recipient} from './recipient';

/** The length of the longest rate limit window. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

interface ActiveCode {
  /** Of the code, and after its verification of the code with that call's `requestId`. */
  hash: string;
  expiryTime: number;
  attemptCount: number;
  /** The verification's result, for a retry. */
  wasPasswordRemoved?: boolean;
}

/** One recipient's code and rate limit history. Times are epoch milliseconds, oldest first. */
export interface SignInState {
  activeCode: ActiveCode | null;
  requestTimes: number[];
  failureTimes: number[];
}

const INITIAL_STATE: SignInState = {
  activeCode: null,
  requestTimes: [],
  failureTimes: [],
};

function computeHmac(configuration: Configuration, values: string[]): string {
  return createHmac(
    'sha256',
    configuration.requireSecret('SIGN_IN_CODE_SECRET'),
  )
    .update(JSON.stringify(values))
    .digest('hex');
}

export function hashCode(
  configuration: Configuration,
  {address}: Recipient,
  code: string,
  requestId?: string,
): string {
  return computeHmac(
    configuration,
    requestId ? [address, code, requestId] : [address, code],
  );
}

/**
 * Applies `computeState` with compare-and-swap; it may throw a refusal. Unlike a transaction this
 * takes no lock, so a burst of requests cannot time out. A retry follows only another request's
 * write, and the rate limits bound the number of those.
 */
export async function updateSignInState(
  context: ServerContext,
  recipient: Recipient,
  computeState: (state: SignInState) => SignInState,
): Promise<SignInState> {
  const {firestore, configuration, getCurrentTime} = context;
  const document = getCollection<SignInState>(firestore, 'signInCodes').doc(
    computeHmac(configuration, [recipient.address]),
  );
  const snapshot = await document.get();
  const state = {
    ...computeState(snapshot.data() ?? INITIAL_STATE),
    deleteAt: Timestamp.fromMillis(getCurrentTime().getTime() + RETENTION_MS),
  };
  const isWritten = await tryWrite(
    snapshot.exists
      ? document.update(state, {lastUpdateTime: snapshot.updateTime})
      : document.create(state),
  );
  return isWritten
    ? state
    : updateSignInState(context, recipient, computeState);
}
