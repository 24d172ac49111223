import {useTranslation} from 'react-i18next';
import {useLanguage} from '@/shared/i18n/useLanguage';
import {useServices} from '@/shared/services/appServices';
import {describeAuthError} from '../utils/describeAuthError';

/** Returns a function that explains why the account's password is gone, and offers to set a new one. */
export function usePasswordRemovalDialog(): (email: string) => Promise<void> {
  const {t} = useTranslation();
  const language = useLanguage();
  const {authGateway, requestConfirmation, showSnackbar} = useServices();

  return async email => {
    const isConfirmed = await requestConfirmation({
      title: t('auth.code.passwordRemovedTitle'),
      message: t('auth.code.passwordRemoved'),
      confirmLabel: t('auth.code.setPassword'),
      cancelLabel: t('auth.code.notNow'),
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await authGateway.sendPasswordResetMail(email, language);
      showSnackbar(t('auth.code.passwordLinkSent'));
    } catch (error) {
      showSnackbar(describeAuthError(error, t));
    }
  };
}
