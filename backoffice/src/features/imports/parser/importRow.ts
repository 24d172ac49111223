import {
  branchSchema,
  collectFieldIssues,
  jobSchema,
  programmeSchema,
  type FieldIssue,
  type ImportKind,
} from '@zuckerl/contracts';
import {parseCoordinates} from '../../../shared/forms/parseCoordinates';
import {
  findFederalState,
  findJobType,
  findProgrammeLevel,
} from './choiceValues';
import {IMPORT_FIELDS, type ColumnName, type ImportField} from './importFields';
import {parseDateCandidates} from './parseDate';

const SCHEMAS = {
  branches: branchSchema,
  jobs: jobSchema,
  programmes: programmeSchema,
};
/** What a spreadsheet writes for a formula that failed, in English and German. */
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|NV|NAME\?|(REF|BEZUG|VALUE|WERT|NUM|ZAHL|NULL|DIV\/0)!)$/;

export type RowCells = Partial<Record<ColumnName, string>>;

export interface ImportRow {
  /** The number that a spreadsheet shows beside the row. */
  rowNumber: number;
  /** A value that could not be parsed is kept as its text. */
  record: Partial<Record<ImportField, string | number>>;
  /** At most one per field. An empty `field` refers to the whole row. */
  issues: FieldIssue[];
}

/** The cell's value, or its text together with the rule that it violates. */
interface ParsedCell {
  value: string | number;
  violatedRule?: string;
}

function parseNumber(text: string, pattern: RegExp, rule: string): ParsedCell {
  const digits = pattern.exec(text)?.[1];
  return digits
    ? {value: Number(digits.replace(',', '.'))}
    : {value: text, violatedRule: rule};
}

function parseDate(text: string): ParsedCell {
  const [date, otherDate] = parseDateCandidates(text);
  return otherDate
    ? {value: text, violatedRule: 'ambiguousDate'}
    : {value: date ?? text};
}

function parseCell(field: ImportField, cell: string): ParsedCell {
  const text = cell.replace(/\s+/g, ' ');
  if (FORMULA_ERROR_PATTERN.test(text)) {
    return {value: text, violatedRule: 'formulaError'};
  }
  switch (field) {
    case 'description':
      return {value: cell};
    case 'lat':
    case 'lng':
      return parseNumber(text, /^([-+]?\d+([.,]\d+)?) ?°? ?[NEO]?$/, 'degrees');
    case 'durationSemesters':
      return parseNumber(
        text,
        /^(\d+)([.,]00?)? ?(sem\.?|semesters?)?$/i,
        'integer',
      );
    case 'postcode':
      return {value: text.replace(/^(?:AT?[- ]?)?(\d{4})(?:[.,]00?)?$/i, '$1')};
    case 'validTo':
      return parseDate(text);
    case 'type':
      return {value: findJobType(text) ?? text};
    case 'level':
      return {value: findProgrammeLevel(text) ?? text};
    case 'region':
      return {value: findFederalState(text) ?? text};
    default:
      return {value: text};
  }
}

function mergeColumns({
  coordinates = '',
  houseNumber,
  ...cells
}: RowCells): RowCells {
  const point = parseCoordinates(coordinates);
  return {
    ...cells,
    ...(point &&
      !cells.lat &&
      !cells.lng && {lat: String(point.lat), lng: String(point.lng)}),
    ...(cells.street &&
      houseNumber && {street: `${cells.street} ${houseNumber}`}),
  };
}

/** Converts the cells to a record and validates it with the server's schema. */
export function parseRow(
  kind: ImportKind,
  rowNumber: number,
  cells: RowCells,
): ImportRow {
  const mergedCells = mergeColumns(cells);
  const record: ImportRow['record'] = {};
  const cellIssues: FieldIssue[] = [];
  for (const field of IMPORT_FIELDS[kind]) {
    const cell = mergedCells[field];
    if (cell) {
      const {value, violatedRule} = parseCell(field, cell);
      record[field] = value;
      if (violatedRule) {
        cellIssues.push({field, rule: violatedRule});
      }
    }
  }
  const issues = [...cellIssues, ...collectFieldIssues(SCHEMAS[kind], record)];
  return {
    rowNumber,
    record,
    issues: IMPORT_FIELDS[kind].flatMap(
      field => issues.find(issue => issue.field === field) ?? [],
    ),
  };
}

export function isCoordinateIssue({field}: FieldIssue): boolean {
  return field === 'lat' || field === 'lng';
}

/** Replaces the coordinates of a branch with those in `coordinates`, such as "47.07, 15.44". */
export function replaceCoordinates(
  {rowNumber, record: {lat, lng, ...address}}: ImportRow,
  coordinates: string,
): ImportRow {
  const cells = Object.fromEntries(
    Object.entries(address).map(([field, value]) => [field, String(value)]),
  );
  return parseRow('branches', rowNumber, {...cells, coordinates});
}
