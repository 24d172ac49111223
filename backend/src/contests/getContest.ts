import type {CallableInput, PublicContest} from '@zuckerl/contracts';
import type {CallContext} from '../core/endpoint';
import {readAccessible} from '../push/earlyAccess';
import {convertToPublicContest} from './contestResponses';
import {getEntryDocument} from './entryStore';

export async function getContest(
  context: CallContext<'getContest'>,
  {contestId}: CallableInput<'getContest'>,
): Promise<PublicContest> {
  const {firestore, getCurrentTime} = context;
  const {userId} = context.caller;
  const [contest, entrySnapshot] = await Promise.all([
    readAccessible(context, 'contests', contestId, userId),
    userId === null
      ? null
      : getEntryDocument(firestore, contestId, userId).get(),
  ]);
  return convertToPublicContest(
    contest,
    entrySnapshot?.data(),
    getCurrentTime(),
  );
}
