import {
  array,
  boolean,
  number,
  object,
  setLocale,
  string,
  type Schema,
  type StringSchema,
} from 'yup';
import {LIMITS} from './limits';
import {isWebUrl} from './webUrl';

/** Matches ids that are safe as one Firestore path segment. */
const ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9_-]*$/;
const CALENDAR_DATE_PATTERN = /^(19|20)\d\d-\d\d-\d\d$/;
const INSTANT_PATTERN =
  /^(19|20)\d\d-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,3})?)?Z$/;
/** With the `u` flag this matches no complete surrogate pair. */
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;

// Yup's own message prints the whole value, however large it is.
setLocale({mixed: {notType: '${path} must be of type ${type}'}});

/** UTF-8 cannot encode a lone surrogate, such as half of a truncated emoji, so Firestore rejects it. */
function normalizeText(value: unknown): unknown {
  return typeof value === 'string'
    ? value.trim().replace(LONE_SURROGATE_PATTERN, '\ufffd')
    : value;
}

function convertBlankToUndefined(
  value: unknown,
  originalValue: unknown,
): unknown {
  return value === '' || originalValue === '' || originalValue === null
    ? undefined
    : value;
}

function isCalendarDate(value: string): boolean {
  return (
    CALENDAR_DATE_PATTERN.test(value) &&
    new Date(value).toJSON()?.startsWith(value) === true
  );
}

function isInstant(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    INSTANT_PATTERN.test(value) &&
    isCalendarDate(value.slice(0, 10)) &&
    !Number.isNaN(Date.parse(value))
  );
}

/** Trimmed text. A blank or null value counts as absent, in every field below too. */
export const textField = string()
  .transform(normalizeText)
  .transform(convertBlankToUndefined);
export const numberField = number().transform(convertBlankToUndefined);
export const integerField = numberField.integer();
export const booleanField = boolean().transform(convertBlankToUndefined);

export const idField = textField
  .max(LIMITS.idLength)
  .matches(
    ID_PATTERN,
    '${path} must contain only letters, digits, "-" and "_"',
  );
export const titleField = textField.max(LIMITS.titleLength);
export const longTextField = textField.max(LIMITS.longTextLength);
export const searchQueryField = textField.max(LIMITS.searchQueryLength);
export const cursorField = textField.max(LIMITS.cursorLength);
export const emailField = textField.lowercase().max(LIMITS.emailLength).email();

export const webUrlField = textField
  .max(LIMITS.urlLength)
  .test(
    'url',
    '${path} must be an http or https URL',
    value => value === undefined || isWebUrl(value),
  );

export const calendarDateField = textField.test(
  'date',
  '${path} must be a date in the format YYYY-MM-DD',
  value => value === undefined || isCalendarDate(value),
);

/** Normalised to milliseconds, so that stored instants sort as strings. */
export const instantField = textField
  .transform((value: unknown) =>
    isInstant(value) ? new Date(value).toISOString() : value,
  )
  .test(
    'instant',
    '${path} must be an ISO 8601 instant in UTC',
    value => !value || isInstant(value),
  );

export function createEnumField<Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return textField.oneOf(values);
}

export function createListField<Item>(
  itemSchema: Schema<Item>,
  maxLength: number,
) {
  // Yup casts every item before it checks the length. One excess item is enough to fail that check.
  const dropExcessItems = (value: unknown): unknown =>
    Array.isArray(value) ? value.slice(0, maxLength + 1) : value;
  return array(itemSchema)
    .transform(convertBlankToUndefined)
    .transform(dropExcessItems)
    .max(maxLength);
}

export const emptyRequestSchema = object({});
export const pageRequestSchema = object({cursor: cursorField});
