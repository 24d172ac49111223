import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, View} from 'react-native';
import {FlexibleScene} from '@/shared/components/FlexibleScene';
import {TextField} from '@/shared/components/TextField';
import {useBirthYearForm} from '@/shared/preferences/useBirthYearForm';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {StepIntroduction, StepLayout} from '../components/StepLayout';
import {styles} from '../styles/StepLayout.styles';

export function BirthYearStepScreen({
  navigation,
}: RootScreenProps<'OnboardingBirthYear'>): ReactElement {
  const {t} = useTranslation();

  function openNotificationStep(): void {
    Keyboard.dismiss();
    navigation.navigate('OnboardingNotifications');
  }

  const {fieldProps, submitForm} = useBirthYearForm(openNotificationStep);

  return (
    <StepLayout
      stepNumber={2}
      primaryAction={{label: t('onboarding.continue'), onPress: submitForm}}
      secondaryAction={{
        label: t('onboarding.skip'),
        onPress: openNotificationStep,
      }}>
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled">
        <StepIntroduction
          title={t('common.birthYear.title')}
          description={t('common.birthYear.explanation')}
        />
        <View style={styles.content}>
          <TextField {...fieldProps} isOptional />
          <FlexibleScene
            illustration="birthdayCake"
            accents={['wrappedGift', 'partyPopper']}
          />
        </View>
      </ScrollView>
    </StepLayout>
  );
}
