import type {FormikProps} from 'formik';
import type {TextFieldProps} from '../components/TextField';

type TextForm<Name extends string> = Pick<
  FormikProps<Record<Name, string>>,
  'values' | 'errors' | 'submitCount' | 'handleChange'
>;

/** The props that connect a `TextField` to a Formik field. Errors show from the first submit on. */
export function bindTextField<Name extends string>(
  form: TextForm<NoInfer<Name>>,
  name: Name,
): Pick<TextFieldProps, 'value' | 'onChangeText' | 'errorMessage'> {
  const errorMessage =
    form.submitCount > 0
      ? (form.errors[name] as string | undefined)
      : undefined;
  return {
    value: form.values[name],
    onChangeText: form.handleChange<string>(name),
    errorMessage,
  };
}
