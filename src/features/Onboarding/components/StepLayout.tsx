import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Button, type ButtonProps} from '@/shared/components/Button';
import {Screen} from '@/shared/components/Screen';
import {StickyFooter} from '@/shared/components/StickyFooter';
import {TextButton} from '@/shared/components/TextButton';
import {styles} from '../styles/StepLayout.styles';

const STEP_COUNT = 3;

interface StepLayoutProps {
  stepNumber: number;
  primaryAction: ButtonProps;
  secondaryAction?: {label: string; onPress: () => void};
  children: ReactNode;
}

export function StepLayout({
  stepNumber,
  primaryAction,
  secondaryAction,
  children,
}: StepLayoutProps): ReactElement {
  const {t} = useTranslation();

  return (
    <Screen
      headerAccessory={
        <AppText variant="label" color="textSecondary">
          {t('onboarding.step', {stepNumber, stepCount: STEP_COUNT})}
        </AppText>
      }>
      {children}
      <StickyFooter>
        <Button {...primaryAction} />
        {secondaryAction && (
          <View style={styles.secondaryAction}>
            <TextButton {...secondaryAction} />
          </View>
        )}
      </StickyFooter>
    </Screen>
  );
}

export function StepIntroduction({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{description}</AppText>
    </View>
  );
}
