import {
  ApiError,
  FEDERAL_STATES,
  JOB_TYPES,
  LIMITS,
  PROGRAMME_LEVELS,
  type FieldIssue,
} from '@zuckerl/contracts';
import {
  describeError,
  describeFieldIssue,
} from '../../shared/i18n/describeErrors';
import type {Translate} from '../../shared/i18n/useMessages';
import {IMPORT_FIELDS, type ImportField} from './parser/importFields';
import {ImportFileError} from './parser/importFileError';
import type {ImportRow} from './parser/importRow';

const IMPORT_RULES = [
  'ambiguousDate',
  'date',
  'degrees',
  'extraCells',
  'formulaError',
] as const;
const ALL_FIELDS = Object.values(IMPORT_FIELDS).flat();

/** Lists the values that `field` allows; undefined for a field with free input. */
export function describeChoices(
  translate: Translate,
  field: ImportField | undefined,
): string | undefined {
  switch (field) {
    case 'type':
      return JOB_TYPES.map(type => translate(`choices.type.${type}`)).join(
        ', ',
      );
    case 'level':
      return PROGRAMME_LEVELS.map(level =>
        translate(`choices.level.${level}`),
      ).join(', ');
    case 'region':
      return FEDERAL_STATES.join(', ');
    default:
      return undefined;
  }
}

/** `subject` names the column and its value, and `reason` says what to change. */
export function describeRowIssue(
  translate: Translate,
  {record}: ImportRow,
  issue: FieldIssue,
): {subject: string; reason: string} {
  const field = ALL_FIELDS.find(name => name === issue.field);
  const value = field && record[field];
  const label = translate(field ? `fields.${field}` : 'imports.rows.wholeRow');
  const subject = value === undefined ? label : `${label}: ${value}`;
  const importRule = IMPORT_RULES.find(rule => rule === issue.rule);
  if (importRule) {
    return {subject, reason: translate(`imports.rules.${importRule}`)};
  }
  if (issue.rule === 'oneOf') {
    return {
      subject,
      reason: translate('imports.rules.oneOf', {
        choices: describeChoices(translate, field),
      }),
    };
  }
  return {subject, reason: describeFieldIssue(translate, issue, value)};
}

export function describeFileError(
  translate: Translate,
  error: unknown,
): string {
  if (!(error instanceof ImportFileError)) {
    return translate('imports.fileErrors.unreadable');
  }
  const {rowNumber, names, missingFields} = error.details;
  return translate(`imports.fileErrors.${error.reason}`, {
    rowNumber,
    names: names?.join(', '),
    fields: missingFields
      ?.map(field => translate(`fields.${field}`))
      .join(', '),
  });
}

export function describeImportError(
  translate: Translate,
  error: unknown,
): string {
  const field = error instanceof ApiError ? error.details.field : undefined;
  if (field === 'branches') {
    return translate('imports.send.tooManyBranches', {
      limit: LIMITS.branchCount,
    });
  }
  if (field === 'offerId') {
    return translate('imports.send.onlineOffer');
  }
  return `${describeError(translate, error)} ${translate('imports.send.resumeHint')}`;
}
