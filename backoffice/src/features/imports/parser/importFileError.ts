import type {ImportField} from './importFields';

type ImportFileErrorReason =
  | 'duplicateColumn'
  | 'invalidQuotes'
  | 'invalidWorkbook'
  | 'missingColumns'
  | 'multipleSheets'
  | 'noHeader'
  | 'noRows'
  | 'notUtf8'
  | 'tooLarge'
  | 'tooManyRows'
  | 'unsupportedType';

interface ImportFileErrorDetails {
  rowNumber?: number;
  /** The headers or sheets concerned, as the file spells them. */
  names?: string[];
  missingFields?: ImportField[];
}

/** A fault of the whole file, as opposed to one of its rows. */
export class ImportFileError extends Error {
  readonly reason: ImportFileErrorReason;
  readonly details: ImportFileErrorDetails;

  constructor(
    reason: ImportFileErrorReason,
    details: ImportFileErrorDetails = {},
  ) {
    super(
      `the import file was refused with ${reason} ${JSON.stringify(details)}`,
    );
    this.name = 'ImportFileError';
    this.reason = reason;
    this.details = details;
  }
}
