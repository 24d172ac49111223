import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/components/AppText';
import {useRemainingSeconds} from '@/shared/hooks/useRemainingSeconds';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import {formatCountdown} from '@/shared/utils/formatCountdown';
import {sendSignInCode} from '../services/sendSignInCode';
import {styles} from '../styles/SignInForm.styles';
import type {SentCode} from '../types/signInCode';
import {RequestButton} from './RequestButton';

export interface SentCodeProps {
  sentCode: SentCode;
  onCodeSent: (sentCode: SentCode) => void;
}

/** A countdown until the server allows another code, then the button that requests it. */
export function CodeResendButton({
  sentCode,
  onCodeSent,
}: SentCodeProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {apiClient, showSnackbar} = useServices();
  const remainingSeconds = useRemainingSeconds(sentCode.resendTime);
  const {mutate, isPending, error} = useMutation({
    mutationFn: () => sendSignInCode(apiClient, sentCode, language),
    onSuccess(newCode) {
      showSnackbar(t('auth.code.resent'));
      onCodeSent(newCode);
    },
  });

  if (remainingSeconds > 0) {
    return (
      <AppText color="textSecondary" isCentered style={styles.countdown}>
        {t('auth.code.resendIn', {
          countdown: formatCountdown(remainingSeconds),
        })}
      </AppText>
    );
  }
  return (
    <RequestButton
      label={t('auth.code.resend')}
      variant="tonal"
      icon="refresh"
      isLoading={isPending}
      error={error}
      onPress={mutate}
    />
  );
}
