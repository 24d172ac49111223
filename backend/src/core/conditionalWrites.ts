import {GrpcStatus, type DocumentReference} from 'firebase-admin/firestore';
import {hasErrorCode} from './hasErrorCode';

const PRECONDITION_ERROR_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Resolves to false when the write's precondition fails because another write came first. */
export async function tryWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (PRECONDITION_ERROR_CODES.some(code => hasErrorCode(error, code))) {
      return false;
    }
    throw error;
  }
}

/** Reads and deletes a document. Of several parallel callers, exactly one gets its data. */
export async function consumeDocument<Document>(
  document: DocumentReference<Document>,
): Promise<Document | undefined> {
  const data = (await document.get()).data();
  return data && (await tryWrite(document.delete({exists: true})))
    ? data
    : undefined;
}
