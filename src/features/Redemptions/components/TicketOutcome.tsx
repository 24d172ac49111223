import {formatRedemptionCode, type Redemption} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {AppText} from '@/shared/components/AppText';
import {IllustrationScene} from '@/shared/components/IllustrationScene';
import {useAnnouncement} from '@/shared/hooks/useAnnouncement';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import {styles} from '../styles/TicketOutcome.styles';
import {SuccessMark} from './SuccessMark';

/** Replaces the QR code once the code is used or expired. */
export function TicketOutcome({
  redemption,
}: {
  redemption: Redemption;
}): ReactElement {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const symbolSize = isSmallScreen ? 88 : 160;
  const isUsed = redemption.status === 'used';
  // A phone that is offline at the counter does not learn of the scan.
  const mayHaveBeenScanned = useIsOffline() && redemption.status === 'active';
  const expiredDescription = t(
    mayHaveBeenScanned
      ? 'redemptions.ticket.expiredUnconfirmed'
      : 'redemptions.ticket.expiredDescription',
  );
  const title = t(
    isUsed ? 'redemptions.status.used' : 'redemptions.ticket.expiredTitle',
  );
  useAnnouncement(title);

  return (
    <View style={styles.outcome(isSmallScreen)}>
      {isUsed ? (
        <SuccessMark size={symbolSize} />
      ) : (
        <IllustrationScene illustration="hourglassDone" size={symbolSize} />
      )}
      <View>
        <AppText
          variant={isSmallScreen ? 'title' : 'display'}
          role="heading"
          isCentered>
          {title}
        </AppText>
        <AppText
          variant={isSmallScreen ? 'caption' : 'body'}
          color="textSecondary"
          isCentered>
          {isUsed ? t('redemptions.ticket.scanned') : expiredDescription}
        </AppText>
      </View>
      <AppText
        variant="bodyStrong"
        color="textSecondary"
        style={styles.code(isUsed)}>
        {formatRedemptionCode(redemption.code)}
      </AppText>
    </View>
  );
}
