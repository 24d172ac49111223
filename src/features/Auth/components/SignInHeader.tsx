import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {BackButton} from '@/shared/components/BackButton';
import {BrandHeader} from '@/shared/components/BrandHeader';
import {IconButton} from '@/shared/components/IconButton';
import {Logo} from '@/shared/components/Logo';
import {useAnnouncement} from '@/shared/hooks/useAnnouncement';
import {useIsKeyboardVisible} from '@/shared/hooks/useIsKeyboardVisible';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import type {SignInStep} from '../hooks/useSignInSteps';
import {styles} from '../styles/SignInHeader.styles';

interface SignInHeaderProps {
  step: SignInStep;
  onBack: () => void;
}

/** Collapses on a small screen and while the keyboard is open, to leave room for the form. */
export function SignInHeader({step, onBack}: SignInHeaderProps): ReactElement {
  const {t} = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCollapsed = useIsSmallScreen() || isKeyboardVisible;
  const title = t(`auth.steps.${step}.title`);
  useAnnouncement(title);

  const heading = (
    <AppText
      variant={isCollapsed ? 'title' : 'display'}
      color="onPrimary"
      role="heading"
      style={styles.heading(isCollapsed)}>
      {title}
    </AppText>
  );

  return (
    <BrandHeader hasZigzagEdge style={styles.header}>
      <View style={styles.topRow}>
        {step === 'password' ? (
          <BackButton isModal />
        ) : (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {isCollapsed ? (
          heading
        ) : (
          <View style={styles.logo}>
            <Logo size={128} variant="onBrand" />
          </View>
        )}
      </View>
      {!isCollapsed && heading}
      {!isKeyboardVisible && (
        <AppText color="onPrimary">{t(`auth.steps.${step}.subtitle`)}</AppText>
      )}
    </BrandHeader>
  );
}
