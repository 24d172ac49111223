import {PAGE_SIZE, type CountedPage, type Page} from '@zuckerl/contracts';
import {
  FieldPath,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';
import type {HttpsError} from 'firebase-functions/https';
import {createRefusal} from './refusal';

/** No instant, date, email address or id contains it. */
const CURSOR_SEPARATOR = ',';
/** `<section index>,<one value for each sort field>,<document id>` */
const QUERY_CURSOR_PATTERN = /^\d,.*,[A-Za-z0-9][\w-]*$/;
const INDEX_CURSOR_PATTERN = /^\d{1,9}$/;

interface SortOrder<Document> {
  /**
   * Fields that hold a string. They must include every field with an inequality filter:
   * Firestore would append a missing one after the document id and reject the query.
   */
  sortFields: (keyof Document & string)[];
  direction: OrderByDirection;
}

interface ListSection<Document> extends SortOrder<Document> {
  query: Query<Document>;
}

interface PageOptions<Document> extends SortOrder<Document> {
  cursor: string | undefined;
  /** Defaults to `PAGE_SIZE`. */
  pageSize?: number;
}

function createCursorRefusal(): HttpsError {
  return createRefusal(
    'invalid-request',
    'cursor must be the nextCursor of the previous page',
    {field: 'cursor'},
  );
}

function sortQuery<Document>(
  query: Query<Document>,
  {sortFields, direction}: SortOrder<Document>,
): Query<Document> {
  return sortFields.reduce(
    (sortedQuery, field) => sortedQuery.orderBy(field, direction),
    query,
  );
}

function parseQueryCursor<Document>(
  cursor: string,
  sections: ListSection<Document>[],
): {sectionIndex: number; position: string[]} {
  const [indexText, ...position] = cursor.split(CURSOR_SEPARATOR);
  const sectionIndex = Number(indexText);
  if (
    !QUERY_CURSOR_PATTERN.test(cursor) ||
    sections[sectionIndex]?.sortFields.length !== position.length - 1
  ) {
    throw createCursorRefusal();
  }
  return {sectionIndex, position};
}

async function readSectionRows<Document>(
  section: ListSection<Document>,
  sectionIndex: number,
  position: string[] | undefined,
  maxRowCount: number,
): Promise<{item: Document; cursor: string}[]> {
  const query = sortQuery(section.query, section)
    .orderBy(FieldPath.documentId(), section.direction)
    .limit(maxRowCount);
  const {docs} = await (position ? query.startAfter(...position) : query).get();
  return docs.map(document => ({
    item: document.data(),
    cursor: [
      sectionIndex,
      ...section.sortFields.map(field => String(document.get(field))),
      document.id,
    ].join(CURSOR_SEPARATOR),
  }));
}

/** Reads one page of the concatenated `sections`, with at most `pageSize + 1` reads for each. */
export async function readSectionedPage<Document>(
  sections: ListSection<Document>[],
  cursor: string | undefined,
  pageSize: number = PAGE_SIZE,
): Promise<Page<Document>> {
  const start = cursor ? parseQueryCursor(cursor, sections) : undefined;
  const startIndex = start?.sectionIndex ?? 0;
  const rowsBySection = await Promise.all(
    sections
      .slice(startIndex)
      .map((section, offset) =>
        readSectionRows(
          section,
          startIndex + offset,
          offset === 0 ? start?.position : undefined,
          pageSize + 1,
        ),
      ),
  );
  const rows = rowsBySection.flat();
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize).map(row => row.item),
    nextCursor: lastRow?.cursor ?? null,
  };
}

export function readPage<Document>(
  query: Query<Document>,
  {cursor, pageSize, ...sortOrder}: PageOptions<Document>,
): Promise<Page<Document>> {
  return readSectionedPage([{query, ...sortOrder}], cursor, pageSize);
}

/** Firestore bills one read for each 1,000 index entries that it scans. */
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
    countDocuments(sortQuery(query, options)),
  ]);
  return {...page, totalCount};
}

/** Pages a list that is already in memory. The cursor is the index of the page's first item. */
export function slicePage<Item>(
  items: Item[],
  cursor = '0',
): CountedPage<Item> {
  if (!INDEX_CURSOR_PATTERN.test(cursor)) {
    throw createCursorRefusal();
  }
  const startIndex = Number(cursor);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    totalCount: items.length,
  };
}
