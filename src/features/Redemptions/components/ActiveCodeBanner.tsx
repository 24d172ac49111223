import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {Icon} from '@/shared/components/Icon';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {formatCountdown} from '@/shared/utils/formatCountdown';
import {useCountdown} from '../hooks/useCountdown';
import {useIssuedCodes} from '../hooks/useIssuedCodes';
import {useRedemptionList} from '../hooks/useRedemptionList';
import {styles} from '../styles/ActiveCodeBanner.styles';

function BannerCountdown({expiresAt}: {expiresAt: string}): ReactElement {
  return (
    <AppText variant="heading" color="primaryText" style={styles.countdown}>
      {formatCountdown(useCountdown(expiresAt))}
    </AppText>
  );
}

/** Opens the newest active code. Renders nothing without one. */
export function ActiveCodeBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {activeCode} = useIssuedCodes();
  // The code may have been scanned while the phone was offline.
  useRedemptionList({enabled: activeCode !== undefined});

  if (!activeCode) {
    return null;
  }
  const {partnerName} = activeCode.offer;
  return (
    <Card
      accessibilityLabel={t('redemptions.banner.label', {partnerName})}
      onPress={() =>
        navigation.navigate('Redemption', {redemptionId: activeCode.id})
      }
      style={styles.banner}>
      <View style={styles.iconTile}>
        <Icon name="qrcode" size={26} color="onPrimary" />
      </View>
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={1}>
          {partnerName}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('redemptions.banner.title')}
        </AppText>
      </View>
      <View style={styles.trailing}>
        <BannerCountdown expiresAt={activeCode.expiresAt} />
        <Icon name="chevron-right" color="textSecondary" />
      </View>
    </Card>
  );
}
