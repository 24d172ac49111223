import type {OfferSummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import type {QueryState} from '@/shared/api/queryState';
import {AppText} from '@/shared/components/AppText';
import {Card} from '@/shared/components/Card';
import {IllustrationScene} from '@/shared/components/IllustrationScene';
import {ListSkeleton} from '@/shared/components/ListSkeleton';
import {SnapCarousel} from '@/shared/components/SnapCarousel';
import type {StatusMessageProps} from '@/shared/components/StatusMessage';
import {TextButton} from '@/shared/components/TextButton';
import {useEmptyCityMessage} from '../hooks/useEmptyCityMessage';
import {useUserCoordinates} from '../hooks/useUserCoordinates';
import {styles} from '../styles/NewOfferCarousel.styles';
import {OfferCard} from './OfferCard';

const MAX_CARD_COUNT = 10;
const MAX_CARD_WIDTH = 304;
/** The left padding, the gap and the visible edge of the next card. */
const RESERVED_WIDTH = 56;

function MessageCard({
  illustration,
  title,
  description,
  action,
}: StatusMessageProps): ReactElement {
  return (
    <Card style={styles.message}>
      <IllustrationScene illustration={illustration} size={104} />
      <AppText variant="cardTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {description}
      </AppText>
      {action && <TextButton label={action.label} onPress={action.onPress} />}
    </Card>
  );
}

/** Every state is an opaque card of about the same height, because it overlaps Home's header. */
export function NewOfferCarousel({
  query: {data: offers, errorReason, refetch},
}: {
  query: QueryState<OfferSummary[]>;
}): ReactElement {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const {userCoordinates} = useUserCoordinates();
  const emptyMessage = useEmptyCityMessage();

  if (offers?.length === 0) {
    return <MessageCard {...emptyMessage} />;
  }
  if (offers) {
    return (
      <SnapCarousel
        items={offers.slice(0, MAX_CARD_COUNT)}
        cardWidth={Math.min(MAX_CARD_WIDTH, width - RESERVED_WIDTH)}
        renderCard={offer => (
          <OfferCard
            offer={offer}
            userCoordinates={userCoordinates}
            layout="carousel"
          />
        )}
      />
    );
  }
  if (errorReason === null) {
    return (
      <View style={styles.skeleton}>
        <ListSkeleton cards={['cover']} />
      </View>
    );
  }
  const isOffline = errorReason === 'offline';
  const messageGroup = isOffline ? 'offline' : 'loadError';
  return (
    <MessageCard
      illustration={isOffline ? 'electricPlug' : 'construction'}
      title={t(`common.${messageGroup}.title`)}
      description={t(`common.${messageGroup}.description`)}
      action={{label: t('common.retry'), onPress: () => void refetch()}}
    />
  );
}
