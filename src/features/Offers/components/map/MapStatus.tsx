import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOffline} from '@/shared/api/useIsOffline';
import {AppText} from '@/shared/components/AppText';
import {Icon, type IconName} from '@/shared/components/Icon';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {Spinner} from '@/shared/components/Spinner';
import {useAnnouncement} from '@/shared/hooks/useAnnouncement';
import type {MarkerSearch} from '../../hooks/useMapMarkers';
import {styles} from '../../styles/OfferMap.styles';

interface MapStatusProps {
  search: MarkerSearch;
  hasLeftSearchedArea: boolean;
  onSearchArea: () => void;
}

function SearchButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      hitSlop={2}
      onPress={onPress}
      style={styles.pill('surface')}>
      <Icon name="refresh" size={20} color="primaryText" />
      <AppText variant="label" color="primaryText" style={styles.pillText}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

function MapMessage({
  icon,
  text,
}: {
  icon: IconName;
  text: string;
}): ReactElement {
  useAnnouncement(text);
  return (
    <View style={styles.pill('inverseSurface')}>
      <Icon name={icon} size={20} color="onInverseSurface" />
      <AppText variant="label" color="onInverseSurface" style={styles.pillText}>
        {text}
      </AppText>
    </View>
  );
}

/** The one button or message that floats at the top of the map. */
export function MapStatus({
  search,
  hasLeftSearchedArea,
  onSearchArea,
}: MapStatusProps): ReactElement | null {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <MapMessage
        icon="map-marker-off-outline"
        text={t('offers.map.offline')}
      />
    );
  }
  if (search.isLoading) {
    return (
      <View style={styles.pill('surface')}>
        <Spinner />
        <AppText variant="label" color="textSecondary" style={styles.pillText}>
          {t('offers.map.searching')}
        </AppText>
      </View>
    );
  }
  if (hasLeftSearchedArea) {
    return (
      <SearchButton label={t('offers.map.searchArea')} onPress={onSearchArea} />
    );
  }
  if (search.hasFailed) {
    return (
      <SearchButton
        label={t('offers.map.retry')}
        onPress={search.retrySearch}
      />
    );
  }
  return search.markers.length === 0 ? (
    <MapMessage icon="magnify-minus-outline" text={t('offers.map.empty')} />
  ) : null;
}
