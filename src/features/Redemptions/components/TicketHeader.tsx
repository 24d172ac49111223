import type {Redemption} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {DiscountBadge} from '@/shared/components/DiscountBadge';
import {RemoteImage} from '@/shared/components/RemoteImage';
import {useIsSmallScreen} from '@/shared/hooks/useIsSmallScreen';
import {styles} from '../styles/TicketHeader.styles';

export function TicketHeader({offer}: Pick<Redemption, 'offer'>): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <View style={styles.header(isSmallScreen)}>
      {!isSmallScreen && (
        <RemoteImage
          url={offer.imageUrl}
          category={offer.category}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.summary}>
        <View style={styles.names}>
          <AppText variant="cardTitle" numberOfLines={1}>
            {offer.partnerName}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={isSmallScreen ? 1 : 2}>
            {offer.title}
          </AppText>
        </View>
        <View style={styles.badge}>
          <DiscountBadge
            text={offer.discountText}
            size={isSmallScreen ? 'small' : 'medium'}
          />
        </View>
      </View>
    </View>
  );
}
