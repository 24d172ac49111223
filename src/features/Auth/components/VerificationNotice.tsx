import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/shared/components/Notice';
import {useAppForeground} from '@/shared/hooks/useAppForeground';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';
import {describeAuthError} from '../utils/describeAuthError';

/** Renders only while the user's email address is unverified. */
export function VerificationNotice(): ReactElement | null {
  const {t} = useTranslation();
  const language = useLanguage();
  const {authGateway, showSnackbar} = useServices();
  const {user} = useSession();
  const isUnverified = user !== null && !user.isVerified;

  const {mutate, isPending} = useMutation({
    mutationFn: () => authGateway.sendVerificationMail(language),
    onSuccess: () => showSnackbar(t('auth.verification.sent')),
    onError: error => showSnackbar(describeAuthError(error, t)),
  });

  // The user opens the link in another app. After a failed refresh the notice stays.
  useAppForeground(() => {
    if (isUnverified) {
      void Promise.allSettled([authGateway.refreshUser()]);
    }
  });

  function resendMail(): void {
    if (!isPending) {
      mutate();
    }
  }

  if (!isUnverified) {
    return null;
  }
  return (
    <Notice
      icon="email-alert-outline"
      title={t('auth.verification.title')}
      message={t('auth.verification.message', {email: user.email})}
      action={{
        label: t(
          isPending ? 'auth.verification.sending' : 'auth.verification.resend',
        ),
        onPress: resendMail,
      }}
    />
  );
}
