import type {Coordinates, OfferSummary} from '@zuckerl/contracts';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {DiscountBadge} from '@/shared/components/DiscountBadge';
import {Icon} from '@/shared/components/Icon';
import {RemoteImage} from '@/shared/components/RemoteImage';
import {Tag} from '@/shared/components/Tag';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {CATEGORY_ICONS} from '@/shared/res/categoryIcons';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useDistanceText} from '../hooks/useDistanceText';
import {styles} from '../styles/OfferCard.styles';
import {SaveButton} from './SaveButton';

const LAYOUTS = {
  list: {coverHeight: 164, titleLineCount: 2},
  carousel: {coverHeight: 184, titleLineCount: 1},
};

interface OfferCardProps {
  offer: OfferSummary;
  userCoordinates: Coordinates | undefined;
  layout?: keyof typeof LAYOUTS;
}

/** "Online", the distance, or without a position the town or the number of branches. */
function useLocationText(
  {kind, nearestBranch, branchCount}: OfferSummary,
  userCoordinates: Coordinates | undefined,
): string {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const distanceText = useDistanceText(userCoordinates, nearestBranch);

  if (kind === 'online') {
    return t('offers.kinds.online');
  }
  if (distanceText) {
    return distanceText;
  }
  return nearestBranch && branchCount === 1
    ? nearestBranch.city
    : t('offers.branches.count', {
        count: branchCount,
        formattedCount: formatNumber(branchCount),
      });
}

export const OfferCard = memo(function OfferCard({
  offer,
  userCoordinates,
  layout = 'list',
}: OfferCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const locationText = useLocationText(offer, userCoordinates);
  const {coverHeight, titleLineCount} = LAYOUTS[layout];
  const labelParts = [
    offer.title,
    offer.discountText,
    offer.partnerName,
    locationText,
    ...(offer.isEarlyAccess ? [t('common.earlyAccess')] : []),
  ];

  return (
    <View>
      <Card
        accessibilityLabel={labelParts.join(', ')}
        onPress={() => navigation.navigate('OfferDetail', {offerId: offer.id})}>
        <RemoteImage
          url={offer.imageUrl}
          category={offer.category}
          style={styles.cover(coverHeight)}
        />
        <View style={styles.coverOverlay(coverHeight)}>
          <View style={styles.tagRow}>
            {offer.isEarlyAccess && (
              <Tag
                label={t('common.earlyAccess')}
                tone="inverse"
                icon="lightning-bolt"
              />
            )}
          </View>
          <DiscountBadge text={offer.discountText} />
        </View>
        <View style={styles.body}>
          <AppText variant="cardTitle" numberOfLines={titleLineCount}>
            {offer.title}
          </AppText>
          <View style={styles.captionRow}>
            <Icon
              name={CATEGORY_ICONS[offer.category]}
              size={15}
              color={offer.category}
            />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.partner}>
              {offer.partnerName}
            </AppText>
            <Icon
              name={offer.kind === 'online' ? 'web' : 'map-marker-outline'}
              size={15}
              color="textSecondary"
            />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.location}>
              {locationText}
            </AppText>
          </View>
        </View>
      </Card>
      <View style={styles.saveButton}>
        <SaveButton offer={offer} />
      </View>
    </View>
  );
});
