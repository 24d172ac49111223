import {LIMITS, type ImportKind} from '@zuckerl/contracts';
import {ImportFileError} from './importFileError';
import {parseRow, type ImportRow, type RowCells} from './importRow';
import {readCsvTable} from './readCsvTable';
import {readWorkbookTable} from './readWorkbookTable';
import {requireHeader, type Table, type TableHeader} from './tableHeader';

const CSV_NAME_PATTERN = /\.(csv|tsv|txt)$/i;
const WORKBOOK_NAME_PATTERN = /\.xlsx$/i;
/** Control and format characters, except the line feed and the joiner inside emoji. */
const INVISIBLE_CHARACTER_PATTERN = /(?!\n|\u200d)[\p{Cc}\p{Cf}]/gu;

export interface ParsedImportFile {
  /** One for each row below the header that is not empty. */
  rows: ImportRow[];
  /** The headers of the columns that are not imported. */
  ignoredHeaders: string[];
}

type ImportFile = Pick<File, 'name' | 'size' | 'arrayBuffer'>;

async function readTable(kind: ImportKind, file: ImportFile): Promise<Table> {
  if (file.size > LIMITS.importByteCount) {
    throw new ImportFileError('tooLarge');
  }
  if (CSV_NAME_PATTERN.test(file.name)) {
    return readCsvTable(kind, await file.arrayBuffer());
  }
  if (WORKBOOK_NAME_PATTERN.test(file.name)) {
    return readWorkbookTable(kind, await file.arrayBuffer());
  }
  throw new ImportFileError('unsupportedType');
}

/** Removes the differences that are invisible in a spreadsheet and would defeat duplicate detection. */
function normalizeCell(cell: string): string {
  return cell
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim();
}

function getCellsByColumn(
  {columnNames}: TableHeader,
  cells: string[],
): RowCells {
  return Object.fromEntries(
    columnNames.flatMap((name, index) => (name ? [[name, cells[index]]] : [])),
  );
}

/** Rejects with an `ImportFileError` when no row of `file` can be imported safely. */
export async function parseImportFile(
  kind: ImportKind,
  file: ImportFile,
): Promise<ParsedImportFile> {
  const table = (await readTable(kind, file)).map(cells =>
    cells.map(normalizeCell),
  );
  const header = requireHeader(kind, table);
  const dataRows = table
    .map((cells, rowIndex) => ({cells, rowNumber: rowIndex + 1}))
    .slice(header.rowIndex + 1)
    .filter(({cells}) => cells.some(Boolean));
  if (dataRows.length === 0) {
    throw new ImportFileError('noRows');
  }
  if (dataRows.length > LIMITS.importRowCount) {
    throw new ImportFileError('tooManyRows');
  }

  return {
    rows: dataRows.map(({cells, rowNumber}) => {
      const row = parseRow(kind, rowNumber, getCellsByColumn(header, cells));
      // An unquoted delimiter inside a value shifts every later cell.
      const hasExtraCells = cells.slice(header.cells.length).some(Boolean);
      return hasExtraCells
        ? {...row, issues: [{field: '', rule: 'extraCells'}]}
        : row;
    }),
    ignoredHeaders: header.cells.filter(
      (cell, index) => cell && !header.columnNames[index],
    ),
  };
}
