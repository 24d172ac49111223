import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {AppText} from '@/shared/components/AppText';
import {Button} from '@/shared/components/Button';
import {TextButton} from '@/shared/components/TextButton';
import {useServices} from '@/shared/services/appServices';
import type {SignInMode} from '../hooks/useSignInSteps';
import {styles} from '../styles/SignInForm.styles';
import {PasskeySignInButton} from './PasskeySignInButton';

/** The sign-in methods without a password that the server and the phone support, and account creation. */
export function SignInAlternatives({
  onModeSelect,
}: {
  onModeSelect: (mode: SignInMode) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {passkeyGateway} = useServices();
  const signInMethods = useApiQuery('getSignInMethods', {}).data;

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.separatorLine} />
        <AppText variant="caption" color="textSecondary">
          {t('auth.or')}
        </AppText>
        <View style={styles.separatorLine} />
      </View>
      <View style={styles.alternatives}>
        <Button
          label={t('auth.useEmailCode')}
          variant="tonal"
          icon="email-outline"
          onPress={() => onModeSelect('email')}
        />
        {signInMethods?.isPhoneAvailable && (
          <Button
            label={t('auth.usePhoneCode')}
            variant="tonal"
            icon="message-text-outline"
            onPress={() => onModeSelect('phone')}
          />
        )}
        {signInMethods?.isPasskeyAvailable && passkeyGateway.isSupported() && (
          <PasskeySignInButton />
        )}
      </View>
      <View style={styles.footer}>
        <View style={styles.centeredRow}>
          <AppText color="textSecondary">{t('auth.newUser')}</AppText>
          <TextButton
            label={t('auth.createAccount')}
            onPress={() => onModeSelect('accountCreation')}
          />
        </View>
      </View>
    </>
  );
}
