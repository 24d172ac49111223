import {useMutation} from '@tanstack/react-query';
import {useFormik, type FormikValues} from 'formik';
import {Keyboard} from 'react-native';
import type {AnySchema} from 'yup';
import {useSchemaValidator} from '@/shared/hooks/useSchemaValidator';

interface RequestFormOptions<Values> {
  schema: AnySchema;
  initialValues: Values;
  /** Receives the values as `schema` normalises them. */
  sendRequest: (values: Values) => Promise<void>;
}

interface RequestForm<Values extends FormikValues> {
  form: ReturnType<typeof useFormik<Values>>;
  submitForm: () => void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

/** A validated form that sends one request at a time. */
export function useRequestForm<Values extends FormikValues>({
  schema,
  initialValues,
  sendRequest,
}: RequestFormOptions<Values>): RequestForm<Values> {
  const {mutate, isPending, isSuccess, error} = useMutation({
    mutationFn: sendRequest,
  });
  const form = useFormik<Values>({
    initialValues,
    validate: useSchemaValidator(schema),
    onSubmit(values) {
      // On a small screen the keyboard would cover the spinner and a refusal.
      Keyboard.dismiss();
      mutate(schema.cast(values) as Values);
    },
  });

  function submitForm(): void {
    if (!isPending) {
      form.handleSubmit();
    }
  }

  return {form, submitForm, isPending, isSuccess, error};
}
