import {formatRedemptionCode} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {AppText} from '@/shared/components/AppText';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import {lightTheme} from '@/shared/styles/themes';
import {styles} from '../styles/ScannableCode.styles';

/** Eight characters fit a version 1 QR code. The standard requires a quiet zone of four modules. */
const QR_MODULE_COUNT = 21;
const QUIET_ZONE_MODULE_COUNT = 4;

export function ScannableCode({code}: {code: string}): ReactElement {
  const {t} = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const moduleSize = isSmallScreen ? 6 : 9;

  return (
    <View style={styles.content(isSmallScreen)}>
      <View
        accessible
        role="img"
        aria-label={t('redemptions.ticket.qrCode')}
        style={styles.quietZone(QUIET_ZONE_MODULE_COUNT * moduleSize)}>
        <QRCode
          value={code}
          size={QR_MODULE_COUNT * moduleSize}
          ecl="Q"
          color={lightTheme.colors.qrForeground}
          backgroundColor={lightTheme.colors.qrBackground}
        />
      </View>
      <AppText
        variant="code"
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-label={t('redemptions.ticket.spelledCode', {
          characters: code.split('').join(' '),
        })}>
        {formatRedemptionCode(code)}
      </AppText>
      <AppText variant="bodyMedium" isCentered>
        {t('redemptions.ticket.instruction')}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('redemptions.ticket.validity')}
      </AppText>
    </View>
  );
}
