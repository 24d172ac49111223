import {REDEMPTION_LIFETIME_MS} from '@zuckerl/contracts';
import {format} from 'date-fns/format';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';
import {useAnnouncement} from '@/shared/hooks/useAnnouncement';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {formatCountdown} from '@/shared/utils/formatCountdown';
import {useCountdown} from '../hooks/useCountdown';
import {styles} from '../styles/TicketFooter.styles';
import {LiveIndicator} from './LiveIndicator';
import {TicketValue} from './TicketValue';

/** The only part of the ticket that renders every second. Its accessible labels change once a minute. */
export function TicketTimer({expiresAt}: {expiresAt: string}): ReactElement {
  const {t} = useTranslation();
  const {colors, radii} = useUnistyles().theme;
  const {formatShortDate, formatTime} = useFormatters();
  const remainingSeconds = useCountdown(expiresAt);
  const remainingMs = remainingSeconds * 1000;
  // Derived from the countdown, so that both change in the same frame.
  const serverTime = new Date(Date.parse(expiresAt) - remainingMs);
  const isLastMinute = remainingSeconds <= 60;
  const countdownLabel = isLastMinute
    ? t('redemptions.ticket.lastMinute')
    : t('redemptions.ticket.minutesLeft', {
        minutes: Math.ceil(remainingSeconds / 60),
      });
  useAnnouncement(isLastMinute ? countdownLabel : undefined);

  return (
    <View style={styles.footer}>
      <View style={styles.values}>
        <TicketValue
          label={t('redemptions.ticket.expiresIn')}
          value={formatCountdown(remainingSeconds)}
          accessibilityLabel={countdownLabel}
          color={isLastMinute ? 'danger' : 'primaryText'}
        />
        <TicketValue
          label={t('redemptions.ticket.live', {
            date: formatShortDate(serverTime),
          })}
          value={format(serverTime, 'HH:mm:ss')}
          accessibilityLabel={t('redemptions.ticket.currentTime', {
            time: formatTime(serverTime),
          })}
          alignment="flex-end"
          indicator={<LiveIndicator />}
        />
      </View>
      <View aria-hidden style={styles.progressTrack}>
        <LinearGradient
          colors={
            isLastMinute
              ? [colors.danger, colors.danger]
              : [colors.primary, colors.secondary]
          }
          start={{x: 0, y: 0}}
          end={{x: 1, y: 0}}
          style={{
            flex: 1,
            width: `${(100 * remainingMs) / REDEMPTION_LIFETIME_MS}%`,
            borderRadius: radii.pill,
          }}
        />
      </View>
    </View>
  );
}
