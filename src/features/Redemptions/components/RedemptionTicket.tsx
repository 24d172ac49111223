import type {Redemption} from '@zuckerl/contracts';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {BackButton} from '@/shared/components/BackButton';
import {Button} from '@/shared/components/Button';
import {Icon} from '@/shared/components/Icon';
import {LightStatusBar} from '@/shared/components/LightStatusBar';
import {useContentInsets} from '@/shared/hooks/useContentInsets';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useServerTime} from '../hooks/useServerTime';
import {useTicketEffects} from '../hooks/useTicketEffects';
import {styles} from '../styles/RedemptionTicket.styles';
import {getCurrentStatus} from '../utils/getCurrentStatus';
import {ExpiredTicketActions} from './ExpiredTicketActions';
import {ScannableCode} from './ScannableCode';
import {TicketBackdrop} from './TicketBackdrop';
import {TicketEndTime} from './TicketEndTime';
import {TicketHeader} from './TicketHeader';
import {TicketOutcome} from './TicketOutcome';
import {TicketShape} from './TicketShape';
import {TicketTimer} from './TicketTimer';

/** Fills the screen. Memoised, so that a poll without a change renders nothing. */
export const RedemptionTicket = memo(function RedemptionTicket({
  redemption,
}: {
  redemption: Redemption;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const insets = useContentInsets();
  const isSmallScreen = useIsSmallScreen();
  const status = getCurrentStatus(
    redemption,
    useServerTime([redemption.expiresAt]),
  );
  const isActive = status === 'active';
  useTicketEffects(status);

  return (
    <View style={styles.screen(insets.top)}>
      <LightStatusBar />
      <TicketBackdrop status={status} />
      <View style={styles.header}>
        <BackButton isModal />
        <AppText variant="title" color="onPrimary" role="heading">
          {t('redemptions.ticket.title')}
        </AppText>
      </View>
      <ScrollView alwaysBounceVertical={false}>
        <View style={styles.content(isSmallScreen)}>
          <TicketShape
            footer={
              isActive ? (
                <TicketTimer expiresAt={redemption.expiresAt} />
              ) : (
                <TicketEndTime redemption={redemption} />
              )
            }>
            <TicketHeader offer={redemption.offer} />
            {isActive ? (
              <ScannableCode code={redemption.code} />
            ) : (
              <TicketOutcome redemption={redemption} />
            )}
          </TicketShape>
          {isActive && (
            <View style={styles.offlineNote(insets.bottom)}>
              <Icon name="cloud-check-outline" size={20} color="onPrimary" />
              <AppText
                variant={isSmallScreen ? 'caption' : 'bodyMedium'}
                color="onPrimary"
                style={styles.offlineText}>
                {t('redemptions.ticket.offlineNote')}
              </AppText>
            </View>
          )}
        </View>
      </ScrollView>
      {!isActive && (
        <View style={styles.actions(insets.bottom)}>
          {status === 'used' ? (
            <Button
              label={t('common.done')}
              variant="onBrand"
              onPress={() => navigation.goBack()}
            />
          ) : (
            <ExpiredTicketActions offerId={redemption.offerId} />
          )}
        </View>
      )}
    </View>
  );
});
