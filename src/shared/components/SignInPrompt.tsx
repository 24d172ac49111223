import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../routes/useAppNavigation';
import {StatusMessage} from './StatusMessage';

/** The guest state of a screen that needs an account. */
export function SignInPrompt({
  description,
}: {
  description: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StatusMessage
      illustration="key"
      title={t('common.signInFirst')}
      description={description}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
