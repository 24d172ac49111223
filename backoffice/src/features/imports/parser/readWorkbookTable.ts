import type {ImportKind} from '@zuckerl/contracts';
import readWorkbook, {type CellValue} from 'read-excel-file/universal';
import {ImportFileError} from './importFileError';
import {
  findHeader,
  findMissingFields,
  selectBestMatch,
  type Table,
} from './tableHeader';

function formatCell(value: CellValue | null): string {
  // The library returns the wall-clock time of a date cell as UTC.
  return value instanceof Date
    ? value.toISOString().slice(0, 10)
    : String(value ?? '');
}

async function readSheets(
  bytes: ArrayBuffer,
): Promise<{name: string; table: Table}[]> {
  try {
    const sheets = await readWorkbook(bytes);
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      table: data.map(row => row.map(formatCell)),
    }));
  } catch {
    throw new ImportFileError('invalidWorkbook');
  }
}

/** Reads the one sheet that has the columns of `kind`. */
export async function readWorkbookTable(
  kind: ImportKind,
  bytes: ArrayBuffer,
): Promise<Table> {
  const sheets = (await readSheets(bytes)).map(sheet => ({
    ...sheet,
    header: findHeader(kind, sheet.table),
  }));
  const importableSheets = sheets.filter(
    ({header}) => findMissingFields(kind, header).length === 0,
  );
  if (importableSheets.length > 1) {
    throw new ImportFileError('multipleSheets', {
      names: importableSheets.map(({name}) => name),
    });
  }
  const sheet =
    importableSheets[0] ?? selectBestMatch(sheets, ({header}) => header);
  return sheet?.table ?? [];
}
