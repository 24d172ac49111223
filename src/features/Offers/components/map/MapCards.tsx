import type {ClusterMarker, Coordinates, PinMarker} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {QueryStateView} from '@/shared/components/QueryStateView';
import {SnapCarousel} from '@/shared/components/SnapCarousel';
import {lightTheme} from '@/shared/styles/themes';
import {useOffer} from '../../hooks/useOffer';
import type {OfferFilters} from '../../hooks/useOfferFilters';
import {useOfferList} from '../../hooks/useOfferList';
import {styles} from '../../styles/OfferMap.styles';
import {MapOfferCard} from './MapOfferCard';

/** Narrows the cards of a cluster, so that the edge of the next one is visible. */
const NEXT_CARD_INSET = 24;

interface PinCardProps {
  pin: PinMarker;
  userCoordinates: Coordinates | undefined;
}

interface ClusterCardsProps {
  cluster: ClusterMarker;
  filters: OfferFilters;
  userCoordinates: Coordinates | undefined;
}

/** Renders from the pin's own fields, and loads the offer for the heart and the detail screen. */
export function PinCard({pin, userCoordinates}: PinCardProps): ReactElement {
  const {data} = useOffer(pin.offerId);
  return (
    <View style={styles.pinCard}>
      <MapOfferCard
        content={{...pin, id: pin.offerId}}
        summary={data?.summary}
        branchCoordinates={pin}
        userCoordinates={userCoordinates}
      />
    </View>
  );
}

/** The offers of branches that are too close together for zooming to separate them. */
export function ClusterCards({
  cluster,
  filters,
  userCoordinates,
}: ClusterCardsProps): ReactElement {
  const query = useOfferList({...filters, bounds: cluster.bounds});
  const fullWidth =
    useWindowDimensions().width - 2 * lightTheme.spacing.screenPadding;

  return (
    <QueryStateView query={query} skeletonCards={['compact']} isInline>
      {offers => (
        <SnapCarousel
          items={offers}
          cardWidth={
            offers.length > 1 ? fullWidth - NEXT_CARD_INSET : fullWidth
          }
          renderCard={offer => (
            <MapOfferCard
              content={offer}
              summary={offer}
              branchCoordinates={offer.nearestBranch}
              userCoordinates={userCoordinates}
            />
          )}
          onEndReached={query.loadNextPage}
        />
      )}
    </QueryStateView>
  );
}
