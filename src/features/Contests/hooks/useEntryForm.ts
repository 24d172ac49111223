import {
  contestAnswerField,
  isBirthYearEligible,
  type PublicContest,
} from '@zuckerl/contracts';
import {useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {boolean, object} from 'yup';
import {useSchemaValidator} from '@/shared/hooks/useSchemaValidator';
import {usePreference} from '@/shared/preferences/usePreference';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useSession} from '@/shared/session/useSession';
import {bindTextField} from '@/shared/utils/bindTextField';
import {useEntrySubmission, type EntryValues} from './useEntrySubmission';

const consentSchema = object({consent: boolean().isTrue()});
const answerAndConsentSchema = consentSchema.shape({
  answer: contestAnswerField.required(),
});

export interface EntryForm {
  answerFieldProps: ReturnType<typeof bindTextField>;
  consentFieldProps: {
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
    errorMessage: string | undefined;
  };
  /** Set from the first attempt on, for as long as the birth year blocks the entry. */
  birthYearIssue: 'missing' | 'ineligible' | null;
  errorMessage: string | undefined;
  isSubmitting: boolean;
  /** Opens the sign-in screen for a guest. */
  attemptEntry: () => void;
}

export function useEntryForm(contest: PublicContest): EntryForm {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {isSignedIn} = useSession();
  const birthYear = usePreference('birthYear');
  const [hasAttemptedEntry, setHasAttemptedEntry] = useState(false);
  const {submitEntry, isSubmitting, errorMessage} = useEntrySubmission(contest);
  const form = useFormik<EntryValues>({
    initialValues: {answer: '', consent: false},
    validate: useSchemaValidator(
      contest.question ? answerAndConsentSchema : consentSchema,
      {consent: t('contests.refusals.consentRequired')},
    ),
    onSubmit: values => submitEntry(values),
  });
  const isEligible = isBirthYearEligible(contest.eligibleBirthYears, birthYear);

  function getBirthYearIssue(): EntryForm['birthYearIssue'] {
    if (isEligible || !hasAttemptedEntry) {
      return null;
    }
    return birthYear === null ? 'missing' : 'ineligible';
  }

  function attemptEntry(): void {
    Keyboard.dismiss();
    if (!isSignedIn) {
      navigation.navigate('SignIn');
      return;
    }
    setHasAttemptedEntry(true);
    if (isEligible) {
      form.handleSubmit();
    }
  }

  return {
    answerFieldProps: bindTextField(form, 'answer'),
    consentFieldProps: {
      isChecked: form.values.consent,
      onChange: isChecked => void form.setFieldValue('consent', isChecked),
      errorMessage: form.submitCount > 0 ? form.errors.consent : undefined,
    },
    birthYearIssue: getBirthYearIssue(),
    errorMessage,
    isSubmitting,
    attemptEntry,
  };
}
