import type {OfferSummary} from '@zuckerl/contracts';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemList} from '@/shared/components/ItemList';
import {Screen} from '@/shared/components/Screen';
import {StatusMessage} from '@/shared/components/StatusMessage';
import {useRefreshControl} from '@/shared/hooks/useRefreshControl';
import {useAppNavigation} from '@/shared/routes/useAppNavigation';
import {OfferCard} from '../components/OfferCard';
import {useSavedOffers} from '../hooks/useSavedOffers';
import {useUserCoordinates} from '../hooks/useUserCoordinates';
import {styles} from '../styles/OfferListView.styles';

const ESTIMATED_ROW_HEIGHT = 250;

export function SavedOffersScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {offers, updatedAt, refetch} = useSavedOffers();
  const {userCoordinates} = useUserCoordinates();
  const refreshControl = useRefreshControl(refetch);
  const renderOffer = useCallback(
    (offer: OfferSummary) => (
      <View style={styles.row}>
        <OfferCard offer={offer} userCoordinates={userCoordinates} />
      </View>
    ),
    [userCoordinates],
  );

  return (
    <Screen title={t('offers.saved.title')} updatedAt={updatedAt}>
      {offers.length === 0 ? (
        <StatusMessage
          illustration="redHeart"
          accents={['candy', 'ticket']}
          title={t('offers.saved.emptyTitle')}
          description={t('offers.saved.emptyDescription')}
          action={{
            label: t('offers.saved.emptyAction'),
            onPress: () => navigation.popTo('MainTabs', {screen: 'Offers'}),
          }}
        />
      ) : (
        <ItemList
          items={offers}
          renderItem={renderOffer}
          estimatedItemSize={ESTIMATED_ROW_HEIGHT}
          refreshControl={refreshControl}
        />
      )}
    </Screen>
  );
}
