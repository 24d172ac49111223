import type {Query} from 'firebase-admin/firestore';

/**
 * Reads a user's entries or votes for one page of contests or polls, by the value of
 * `parentField`. An `in` filter takes at most 30 values, which is `PAGE_SIZE`.
 */
export async function readOwnDocuments<Document extends {userId: string}>(
  collection: Query<Document>,
  userId: string | null,
  parentField: keyof Document & string,
  parents: {id: string}[],
): Promise<Map<string, Document>> {
  if (userId === null || parents.length === 0) {
    return new Map();
  }
  const parentIds = parents.map(parent => parent.id);
  const {docs} = await collection
    .where('userId', '==', userId)
    .where(parentField, 'in', parentIds)
    .get();
  return new Map(
    docs.map(document => [String(document.get(parentField)), document.data()]),
  );
}
