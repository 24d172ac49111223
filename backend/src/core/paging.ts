import {PAGE_SIZE, type CountedPage, type Page} from '@zuckerl/contracts';
import {
  FieldPath,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';
import {createRefusal} from './refusal';

/** `<sort value>|<document id>` */
const QUERY_CURSOR_PATTERN = /^(.*)\|([A-Za-z0-9][\w-]*)$/;
const INDEX_CURSOR_PATTERN = /^\d{1,9}$/;

interface PageOptions<Document> {
  /** A field that holds a string, such as an instant. */
  sortField: keyof Document & string;
  direction: OrderByDirection;
  cursor: string | undefined;
}

function matchCursor(cursor: string, pattern: RegExp): RegExpExecArray {
  const match = pattern.exec(cursor);
  if (!match) {
    throw createRefusal(
      'invalid-request',
      'cursor must be the nextCursor of the previous page',
      {field: 'cursor'},
    );
  }
  return match;
}

/** Reads one page of `query` with at most `PAGE_SIZE + 1` document reads. */
export async function readPage<Document>(
  query: Query<Document>,
  {sortField, direction, cursor}: PageOptions<Document>,
): Promise<Page<Document>> {
  let pageQuery = query
    .orderBy(sortField, direction)
    .orderBy(FieldPath.documentId(), direction);
  if (cursor) {
    const [, sortValue, documentId] = matchCursor(cursor, QUERY_CURSOR_PATTERN);
    pageQuery = pageQuery.startAfter(sortValue, documentId);
  }
  const {docs} = await pageQuery.limit(PAGE_SIZE + 1).get();
  const lastDocument =
    docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    items: docs.slice(0, PAGE_SIZE).map(document => document.data()),
    nextCursor: lastDocument
      ? `${String(lastDocument.get(sortField))}|${lastDocument.id}`
      : null,
  };
}

/** Firestore bills one read for each 1,000 counted documents. */
export async function countDocuments<Document>(
  query: Query<Document>,
): Promise<number> {
  return (await query.count().get()).data().count;
}

export async function readCountedPage<Document>(
  query: Query<Document>,
  options: PageOptions<Document>,
): Promise<CountedPage<Document>> {
  // The count is ordered like the page, so that both use one index.
  const [page, totalCount] = await Promise.all([
    readPage(query, options),
    countDocuments(query.orderBy(options.sortField, options.direction)),
  ]);
  return {...page, totalCount};
}

/** Pages a list that is already in memory. The cursor is the index of the page's first item. */
export function slicePage<Item>(
  items: Item[],
  cursor: string | undefined,
): CountedPage<Item> {
  const startIndex = cursor
    ? Number(matchCursor(cursor, INDEX_CURSOR_PATTERN)[0])
    : 0;
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    totalCount: items.length,
  };
}
