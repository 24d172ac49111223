import {PAGE_SIZE, type Page} from '@zuckerl/contracts';
import {
  FieldPath,
  type OrderByDirection,
  type Query,
} from 'firebase-admin/firestore';
import {createRefusal} from '../core/refusal';

const CURSOR_SEPARATOR = '|';
/** `<section index>|<one value for each sort field>|<document id>` */
const QUERY_CURSOR_PATTERN = /^\d(\|[^|]*)+\|[A-Za-z0-9][\w-]*$/;

export interface ListSection<Document> {
  query: Query<Document>;
  /**
   * Fields that hold an instant or a date. They must include every field with an inequality
   * filter: Firestore would append a missing one after the document id and reject the query.
   */
  sortFields: (keyof Document & string)[];
  direction: OrderByDirection;
}

export function sortSection<Document>({
  query,
  sortFields,
  direction,
}: ListSection<Document>): Query<Document> {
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
    throw createRefusal(
      'invalid-request',
      'cursor must be the nextCursor of the previous page',
      {field: 'cursor'},
    );
  }
  return {sectionIndex, position};
}

async function readSectionRows<Document>(
  section: ListSection<Document>,
  sectionIndex: number,
  position: string[] | undefined,
): Promise<{item: Document; cursor: string}[]> {
  const query = sortSection(section)
    .orderBy(FieldPath.documentId(), section.direction)
    .limit(PAGE_SIZE + 1);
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

/** Reads one page of the concatenated `sections`, with at most `PAGE_SIZE + 1` reads for each. */
export async function readSectionedPage<Document>(
  sections: ListSection<Document>[],
  cursor: string | undefined,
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
        ),
      ),
  );
  const rows = rowsBySection.flat();
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(row => row.item),
    nextCursor: lastRow?.cursor ?? null,
  };
}
