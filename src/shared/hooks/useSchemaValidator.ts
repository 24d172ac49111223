import {collectFieldIssues, type FieldIssue} from '@zuckerl/contracts';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {AnySchema} from 'yup';

function describeIssue({rule, limit}: FieldIssue, t: TFunction): string {
  switch (rule) {
    case 'required':
    case 'email':
      return t(`common.validation.${rule}`);
    case 'min':
    case 'max':
      return t(`common.validation.${rule}`, {limit});
    default:
      return t('common.validation.invalid');
  }
}

/** Returns Formik's `validate` for `schema`. `fieldMessages` replaces the generic message of a field. */
export function useSchemaValidator(
  schema: AnySchema,
  fieldMessages: Record<string, string> = {},
): (values: object) => Record<string, string> {
  const {t} = useTranslation();

  return values => {
    const errors: Record<string, string> = {};
    for (const issue of collectFieldIssues(schema, values)) {
      errors[issue.field] ??=
        fieldMessages[issue.field] ?? describeIssue(issue, t);
    }
    return errors;
  };
}
