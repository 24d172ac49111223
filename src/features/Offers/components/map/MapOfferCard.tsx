import type {Coordinates, OfferSummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {CompactCard} from '@/shared/components/CompactCard';
import {DiscountBadge} from '@/shared/components/DiscountBadge';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {useDistanceText} from '../../hooks/useDistanceText';
import {styles} from '../../styles/OfferMap.styles';
import {SaveButton} from '../SaveButton';

interface MapOfferCardProps {
  content: Pick<
    OfferSummary,
    'id' | 'title' | 'discountText' | 'partnerName' | 'category' | 'imageUrl'
  >;
  /** What the heart saves. The heart is hidden until it is known. */
  summary: OfferSummary | undefined;
  branchCoordinates: Coordinates | null;
  userCoordinates: Coordinates | undefined;
}

export function MapOfferCard({
  content,
  summary,
  branchCoordinates,
  userCoordinates,
}: MapOfferCardProps): ReactElement {
  const navigation = useAppNavigation();
  const distanceText = useDistanceText(userCoordinates, branchCoordinates);
  const caption = distanceText
    ? `${content.partnerName} · ${distanceText}`
    : content.partnerName;

  return (
    <View>
      <CompactCard
        image={{url: content.imageUrl, category: content.category}}
        overline={
          <View style={styles.cardBadge}>
            <DiscountBadge text={content.discountText} size="small" />
          </View>
        }
        title={content.title}
        caption={caption}
        accessibilityLabel={`${content.title}, ${content.discountText}, ${caption}`}
        onPress={() =>
          navigation.navigate('OfferDetail', {offerId: content.id})
        }
      />
      {summary && (
        <View style={styles.cardSaveButton}>
          <SaveButton offer={summary} />
        </View>
      )}
    </View>
  );
}
