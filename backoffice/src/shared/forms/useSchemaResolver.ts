import {collectFieldIssues} from '@zuckerl/contracts';
import {useCallback} from 'react';
import {
  get,
  set,
  type FieldErrors,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type {AnySchema} from 'yup';
import {describeFieldIssue} from '../i18n/describeErrors';
import {useMessages} from '../i18n/useMessages';

/** Validates a form with a Yup schema and puts a translated message at each invalid field. */
export function useSchemaResolver<Values extends FieldValues>(
  schema: AnySchema,
): Resolver<Values> {
  const translate = useMessages();

  return useCallback(
    values => {
      const issues = collectFieldIssues(schema, values);
      if (issues.length === 0) {
        return {values, errors: {}};
      }
      const errors: FieldErrors<Values> = {};
      for (const issue of issues) {
        // A missing value can fail several rules; "required" is the helpful one.
        if (issue.rule === 'required' || !get(errors, issue.field)) {
          set(errors, issue.field, {
            type: issue.rule,
            message: describeFieldIssue(
              translate,
              issue,
              get(values, issue.field),
            ),
          });
        }
      }
      return {values: {}, errors};
    },
    [schema, translate],
  );
}
