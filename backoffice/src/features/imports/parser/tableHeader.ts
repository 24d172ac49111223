import type {ImportKind} from '@zuckerl/contracts';
import {
  findColumnName,
  IMPORT_FIELDS,
  OPTIONAL_COLUMNS,
  type ColumnName,
  type ImportField,
} from './importFields';
import {ImportFileError} from './importFileError';

export const HEADER_SEARCH_ROW_COUNT = 50;

/** Rows of cells. The row at index 0 is the spreadsheet's row 1. */
export type Table = string[][];

export interface TableHeader {
  rowIndex: number;
  cells: string[];
  /** By column index; undefined for a column that is not imported. */
  columnNames: (ColumnName | undefined)[];
  knownColumnCount: number;
}

/** Returns the first of the candidates whose header has the most known columns. */
export function selectBestMatch<Candidate>(
  candidates: Candidate[],
  getHeader: (candidate: Candidate) => TableHeader | undefined,
): Candidate | undefined {
  return candidates
    .map(candidate => ({
      candidate,
      score: getHeader(candidate)?.knownColumnCount ?? 0,
    }))
    .filter(({score}) => score > 0)
    .sort((first, second) => second.score - first.score)[0]?.candidate;
}

/** Finds the header below any title rows. */
export function findHeader(
  kind: ImportKind,
  table: Table,
): TableHeader | undefined {
  const candidates = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => {
      const columnNames = cells.map(cell => findColumnName(kind, cell));
      return {
        rowIndex,
        cells,
        columnNames,
        knownColumnCount: new Set(columnNames.filter(Boolean)).size,
      };
    });
  return selectBestMatch(candidates, header => header);
}

export function findMissingFields(
  kind: ImportKind,
  header: TableHeader | undefined,
): ImportField[] {
  return IMPORT_FIELDS[kind].filter(
    field =>
      !OPTIONAL_COLUMNS.includes(field) && !header?.columnNames.includes(field),
  );
}

/** Throws unless `table` has a header with exactly one column for each required field. */
export function requireHeader(kind: ImportKind, table: Table): TableHeader {
  const header = findHeader(kind, table);
  if (!header) {
    throw new ImportFileError('noHeader');
  }
  const missingFields = findMissingFields(kind, header);
  if (missingFields.length > 0) {
    throw new ImportFileError('missingColumns', {missingFields});
  }
  const {cells, columnNames} = header;
  const duplicateName = columnNames.find(
    (name, index) => name && columnNames.indexOf(name) < index,
  );
  if (duplicateName) {
    throw new ImportFileError('duplicateColumn', {
      names: cells.filter((_, index) => columnNames[index] === duplicateName),
    });
  }
  return header;
}
