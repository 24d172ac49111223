import {getReadCount} from '../../../bench/functions/readCounter';

/** The number of Firestore documents that this process reads during `runOperation`. */
export async function countReads(
  runOperation: () => Promise<unknown>,
): Promise<number> {
  const initialReadCount = getReadCount();
  await runOperation();
  return getReadCount() - initialReadCount;
}
