import {ValidationError, type AnySchema} from 'yup';

/** A violated rule in a form that each user interface translates. */
export interface FieldIssue {
  /** A path such as `branches[2].lat`. */
  field: string;
  /** The name of the Yup test, such as `required`, `max` or `url`. */
  rule: string;
  limit?: number;
}

const MISSING_VALUE_RULES = ['optionality', 'nullable', 'required'];

export function convertToFieldIssue({
  path = '',
  type = 'typeError',
  params,
}: ValidationError): FieldIssue {
  const limit = params?.max ?? params?.min ?? params?.length;
  return {
    field: path,
    rule: MISSING_VALUE_RULES.includes(type) ? 'required' : type,
    limit: typeof limit === 'number' ? limit : undefined,
  };
}

export function collectFieldIssues(
  schema: AnySchema,
  value: unknown,
): FieldIssue[] {
  try {
    schema.validateSync(value, {abortEarly: false});
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return error.inner.map(convertToFieldIssue);
  }
}
