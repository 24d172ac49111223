import {contentMetadataSchema} from '@zuckerl/contracts';
import type {ComponentType} from 'react';
import type {AnyObjectSchema} from 'yup';
import type {FormValues} from './formValues';

export interface FieldsProps {
  /** Undefined until the record is stored. */
  recordId: string | undefined;
}

/** What differs between the forms of the collections. */
export interface FormDefinition {
  schema: AnyObjectSchema;
  Fields: ComponentType<FieldsProps>;
  Preview?: ComponentType;
  createDefaults?: () => FormValues;
  /** Converts stored values that the form represents differently. */
  convertStoredValues?: (values: FormValues) => FormValues;
}

/** The form's values for `record`, or for a new record without it. */
export function createFormValues(
  {schema, createDefaults, convertStoredValues}: FormDefinition,
  record: object | undefined,
): FormValues {
  const storedValues: FormValues = {...record};
  const values = record
    ? (convertStoredValues?.(storedValues) ?? storedValues)
    : createDefaults?.();
  const fieldNames = Object.keys(schema.fields).filter(
    name => !(name in contentMetadataSchema.fields),
  );
  // react-hook-form treats undefined as "use the initial value", so a missing value is blank text.
  return Object.fromEntries(
    fieldNames.map(name => [
      name,
      values?.[name] === undefined ? '' : values[name],
    ]),
  );
}
