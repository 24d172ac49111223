import type {ImportKind} from '@zuckerl/contracts';
import Papa from 'papaparse';
import {ImportFileError} from './importFileError';
import {
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  selectBestMatch,
  type Table,
} from './tableHeader';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel reads this first line as a setting and gives it no row number. */
const DELIMITER_HINT_PATTERN = /^sep=.\n/i;

function decodeText(bytes: ArrayBuffer): string {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

export function readCsvTable(kind: ImportKind, bytes: ArrayBuffer): Table {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(DELIMITER_HINT_PATTERN, '');
  // Title rows and decimal commas mislead Papa Parse's own detection.
  const delimiter = selectBestMatch(DELIMITERS, candidate =>
    findHeader(
      kind,
      Papa.parse<string[]>(text, {
        delimiter: candidate,
        preview: HEADER_SEARCH_ROW_COUNT,
      }).data,
    ),
  );
  const {data, errors} = Papa.parse<string[]>(text, {delimiter});
  // An unbalanced quote merges the following rows into one cell.
  const quoteError = errors.find(({type}) => type === 'Quotes');
  if (quoteError) {
    throw new ImportFileError('invalidQuotes', {
      rowNumber: (quoteError.row ?? 0) + 1,
    });
  }
  return data;
}
