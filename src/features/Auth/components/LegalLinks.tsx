import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {TextButton} from '@/shared/components/TextButton';
import {useOpenLink} from '@/shared/hooks/useOpenLink';
import {useServices} from '@/shared/services/appServices';
import {styles} from '../styles/SignInForm.styles';

/** Stands below each form that can create an account. */
export function LegalLinks(): ReactElement {
  const {t} = useTranslation();
  const {termsUrl, privacyUrl} = useServices().operatorLinks;
  const openLink = useOpenLink();

  return (
    <View style={styles.footer}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('auth.legal.notice')}
      </AppText>
      <View style={styles.centeredRow}>
        <TextButton
          label={t('auth.legal.terms')}
          onPress={() => openLink(termsUrl)}
        />
        <AppText color="textSecondary" aria-hidden>
          ·
        </AppText>
        <TextButton
          label={t('auth.legal.privacy')}
          onPress={() => openLink(privacyUrl)}
        />
      </View>
    </View>
  );
}
