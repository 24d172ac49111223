import {useState} from 'react';
import {replaceCoordinates, type ImportRow} from './parser/importRow';

/** The coordinates that an editor has typed into the preview. */
export interface CoordinateEdits {
  hasEdits: boolean;
  /** Undefined for a row that was not edited. */
  getText: (row: ImportRow) => string | undefined;
  setText: (row: ImportRow, text: string) => void;
  applyEdit: (row: ImportRow) => ImportRow;
}

export function useCoordinateEdits(): CoordinateEdits {
  const [editsByRowNumber, setEditsByRowNumber] = useState(
    new Map<number, {text: string; row: ImportRow}>(),
  );

  return {
    hasEdits: editsByRowNumber.size > 0,
    getText: row => editsByRowNumber.get(row.rowNumber)?.text,
    setText: (row, text) =>
      setEditsByRowNumber(
        new Map(editsByRowNumber).set(row.rowNumber, {
          text,
          row: replaceCoordinates(row, text),
        }),
      ),
    applyEdit: row => editsByRowNumber.get(row.rowNumber)?.row ?? row,
  };
}
