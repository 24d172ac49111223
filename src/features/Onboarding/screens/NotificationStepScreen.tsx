import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {useSelectedCity} from '@/shared/cities/useCities';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {FlexibleScene} from '@/shared/components/FlexibleScene';
import {Icon} from '@/shared/components/Icon';
import {usePermission} from '@/shared/hooks/usePermission';
import {updatePreferences} from '@/shared/preferences/preferencesSlice';
import {StepIntroduction, StepLayout} from '../components/StepLayout';
import {styles} from '../styles/StepLayout.styles';

const BENEFITS = [
  {name: 'offers', icon: 'ticket-percent-outline'},
  {name: 'contests', icon: 'trophy-outline'},
  {name: 'reminders', icon: 'bell-outline'},
] as const;

/** Explains the notifications before the system asks for permission. */
export function NotificationStepScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const city = useSelectedCity();
  const {requestPermission} = usePermission('notificationPermission');

  function completeOnboarding(arePushesEnabled: boolean): void {
    dispatch(
      updatePreferences({
        hasCompletedOnboarding: true,
        pushCityOffers: arePushesEnabled,
        pushContests: arePushesEnabled,
      }),
    );
  }

  async function enableNotifications(): Promise<void> {
    completeOnboarding((await requestPermission()) === 'granted');
  }

  return (
    <StepLayout
      stepNumber={3}
      primaryAction={{
        label: t('onboarding.notifications.enable'),
        onPress: () => void enableNotifications(),
      }}
      secondaryAction={{
        label: t('onboarding.notifications.later'),
        onPress: () => completeOnboarding(false),
      }}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <StepIntroduction
          title={t('onboarding.notifications.title')}
          description={t('onboarding.notifications.description')}
        />
        <View style={styles.content}>
          <FlexibleScene illustration="bell" accents={['ticket', 'candy']} />
          <Card style={styles.benefits}>
            {BENEFITS.map(({name, icon}) => (
              <View key={name} style={styles.benefit}>
                <Icon name={icon} color="primaryText" />
                <AppText variant="bodyMedium" style={styles.benefitText}>
                  {t(`onboarding.notifications.${name}`, {cityName: city.name})}
                </AppText>
              </View>
            ))}
          </Card>
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.notifications.guestHint')}
          </AppText>
        </View>
      </ScrollView>
    </StepLayout>
  );
}
