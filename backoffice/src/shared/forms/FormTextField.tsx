import {TextField, type TextFieldProps} from '@mui/material';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';

type FormTextFieldProps = TextFieldProps & {
  name: string;
  /** Replaces the general message of a rule, by rule name. */
  ruleMessages?: Record<string, string>;
};

/** A text field bound to `name` in the surrounding react-hook-form, with its error below it. */
export function FormTextField({
  name,
  helperText,
  ruleMessages,
  ...textFieldProps
}: FormTextFieldProps): ReactElement {
  const {
    field: {ref, value, ...field},
    fieldState: {error},
  } = useController({name});

  return (
    <TextField
      {...field}
      inputRef={ref}
      value={value ?? ''}
      error={Boolean(error)}
      helperText={
        error ? (ruleMessages?.[error.type] ?? error.message) : helperText
      }
      {...textFieldProps}
    />
  );
}
