import type {ReactElement} from 'react';
import {DetailStateView} from '@/shared/components/DetailStateView';
import type {RootScreenProps} from '@/shared/routes/routeParams';
import {OfferDetailContent} from '../components/detail/OfferDetailContent';
import {useOffer} from '../hooks/useOffer';

export function OfferDetailScreen({
  route,
}: RootScreenProps<'OfferDetail'>): ReactElement {
  const query = useOffer(route.params.offerId);
  return (
    <DetailStateView query={query}>
      {offer => <OfferDetailContent offer={offer} query={query} />}
    </DetailStateView>
  );
}
