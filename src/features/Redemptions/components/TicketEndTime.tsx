import type {Redemption} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {styles} from '../styles/TicketFooter.styles';
import {TicketValue} from './TicketValue';

/** When the code was scanned, or else when it expired. */
export function TicketEndTime({
  redemption: {usedAt, expiresAt},
}: {
  redemption: Redemption;
}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormatters();
  const endTime = usedAt ?? expiresAt;
  const noteColor = usedAt ? 'success' : 'textSecondary';

  return (
    <View>
      <View style={styles.values}>
        <TicketValue
          label={t(
            usedAt
              ? 'redemptions.ticket.scannedAt'
              : 'redemptions.ticket.expiredAt',
          )}
          value={formatTime(endTime)}
        />
        <TicketValue
          label={t('redemptions.ticket.date')}
          value={formatShortDate(endTime)}
          alignment="flex-end"
        />
      </View>
      <View style={styles.labelRow}>
        <Icon
          name={usedAt ? 'check-circle' : 'information-outline'}
          size={18}
          color={noteColor}
        />
        <AppText variant="label" color={noteColor} style={styles.note}>
          {t(
            usedAt
              ? 'redemptions.ticket.saved'
              : 'redemptions.ticket.notCounted',
          )}
        </AppText>
      </View>
    </View>
  );
}
