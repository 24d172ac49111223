import type {Language} from '@zuckerl/contracts';
import Papa from 'papaparse';

/** Excel splits columns at the list separator of the system's language. */
const DELIMITERS: Record<Language, string> = {de: ';', en: ','};
/** Matches a multi-line cell too. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** CSV in which no cell is a formula. The byte-order mark makes Excel read it as UTF-8. */
export function formatCsv(rows: string[][], language: Language): string {
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse(rows, {
      delimiter: DELIMITERS[language],
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}
