import {Button, Stack} from '@mui/material';
import type {ReactElement, ReactNode} from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

interface PublicFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  isPending: boolean;
  onSubmit: (values: Values) => void;
  children: ReactNode;
}

/** The form of a `PublicPage`: a column of fields above one large submit button. */
export function PublicForm<Values extends FieldValues>({
  form,
  submitLabel,
  isPending,
  onSubmit,
  children,
}: PublicFormProps<Values>): ReactElement {
  return (
    <FormProvider {...form}>
      <Stack
        component="form"
        noValidate
        onSubmit={form.handleSubmit(values => onSubmit(values))}
        sx={{gap: 2}}>
        {children}
        <Button
          type="submit"
          variant="contained"
          size="large"
          loading={isPending}
          sx={{mt: 1}}>
          {submitLabel}
        </Button>
      </Stack>
    </FormProvider>
  );
}
