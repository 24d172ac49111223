import {birthYearField} from '@zuckerl/contracts';
import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import type {TextFieldProps} from '../components/TextField';
import {useSchemaValidator} from '../hooks/useSchemaValidator';
import {bindTextField} from '../utils/bindTextField';
import {usePreference} from './usePreference';
import {useSavePreferences} from './useSavePreferences';

const birthYearSchema = object({birthYear: birthYearField});

interface BirthYearForm {
  fieldProps: TextFieldProps;
  isSaving: boolean;
  submitForm: () => void;
}

/** The form that sets the birth year. An empty field clears it. */
export function useBirthYearForm(onSaved: () => void): BirthYearForm {
  const {t} = useTranslation();
  const savePreferences = useSavePreferences();
  const form = useFormik({
    initialValues: {birthYear: String(usePreference('birthYear') ?? '')},
    validate: useSchemaValidator(birthYearSchema, {
      birthYear: t('common.birthYear.invalid'),
    }),
    async onSubmit(values) {
      if (
        await savePreferences({
          birthYear: birthYearSchema.cast(values).birthYear ?? null,
        })
      ) {
        onSaved();
      }
    },
  });
  const submitForm = (): void => form.handleSubmit();

  return {
    fieldProps: {
      ...bindTextField(form, 'birthYear'),
      label: t('common.birthYear.label'),
      placeholder: t('common.birthYear.placeholder'),
      inputMode: 'numeric',
      autoComplete: 'birthdate-year',
      maxLength: 4,
      onSubmitEditing: submitForm,
    },
    isSaving: form.isSubmitting,
    submitForm,
  };
}
