import {useIsFocused} from '@react-navigation/native';
import type {OfferMarker} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {IconButton} from '@/shared/components/IconButton';
import {useBackButton} from '@/shared/hooks/useBackButton';
import {useServices} from '@/shared/services/appServices';
import type {CanvasMarker} from '@/shared/services/mapCanvas';
import {useMapLocation} from '../../hooks/useMapLocation';
import {useMapMarkers} from '../../hooks/useMapMarkers';
import {useMapViewport} from '../../hooks/useMapViewport';
import type {OfferFilters} from '../../hooks/useOfferFilters';
import {styles} from '../../styles/OfferMap.styles';
import {
  getClusterZoomBounds,
  getNeighborhoodBounds,
} from '../../utils/mapBounds';
import {ClusterCards, PinCard} from './MapCards';
import {ClusterSymbol, PinSymbol} from './MapSymbols';
import {MapStatus} from './MapStatus';

interface OfferMapProps {
  filters: OfferFilters;
  /** The map's width divided by its height. */
  aspectRatio: number;
}

export function OfferMap({filters, aspectRatio}: OfferMapProps): ReactElement {
  const {t} = useTranslation();
  const {MapCanvas} = useServices();
  const isFocused = useIsFocused();
  const {center, userCoordinates, locateUser} = useMapLocation();
  const viewport = useMapViewport(center, aspectRatio, filters);
  const search = useMapMarkers(viewport.searchedBounds, filters);
  const [selectedMarkerId, setSelectedMarkerId] = useState<string>();
  const selectedMarker = search.markers.find(
    marker => marker.id === selectedMarkerId,
  );

  function selectMarker(markerId: string | undefined): void {
    Keyboard.dismiss();
    setSelectedMarkerId(markerId);
  }

  function openMarker(marker: OfferMarker): void {
    const zoomBounds =
      'bounds' in marker &&
      getClusterZoomBounds(marker.bounds, viewport.searchedBounds, aspectRatio);
    if (zoomBounds) {
      selectMarker(undefined);
      viewport.showBounds(zoomBounds);
    } else {
      selectMarker(marker.id);
      viewport.revealMarker(marker);
    }
  }

  async function showUserPosition(): Promise<void> {
    const coordinates = await locateUser();
    if (coordinates) {
      viewport.showBounds(getNeighborhoodBounds(coordinates, aspectRatio));
    }
  }

  function createCanvasMarker(marker: OfferMarker): CanvasMarker {
    const {id, lat, lng, branchCount} = marker;
    const isSelected = marker === selectedMarker;
    const commonFields = {
      id,
      lat,
      lng,
      isSelected,
      onPress: () => openMarker(marker),
    };
    return 'bounds' in marker
      ? {
          ...commonFields,
          anchor: 'center',
          accessibilityLabel: t('offers.map.cluster', {branchCount}),
          content: (
            <ClusterSymbol branchCount={branchCount} isSelected={isSelected} />
          ),
        }
      : {
          ...commonFields,
          anchor: 'bottom',
          accessibilityLabel: `${marker.partnerName}: ${marker.title}`,
          content: <PinSymbol marker={marker} isSelected={isSelected} />,
        };
  }

  useBackButton(
    () => selectMarker(undefined),
    isFocused && selectedMarker !== undefined,
  );

  return (
    <>
      <MapCanvas
        accessibilityLabel={t('offers.map.label')}
        targetBounds={viewport.targetBounds}
        markers={search.markers.map(createCanvasMarker)}
        userCoordinates={userCoordinates}
        onBoundsChange={viewport.setVisibleBounds}
        onBackgroundPress={() => selectMarker(undefined)}
      />
      <View pointerEvents="box-none" style={styles.topOverlay}>
        <MapStatus
          search={search}
          hasLeftSearchedArea={viewport.hasLeftSearchedArea}
          onSearchArea={viewport.searchVisibleArea}
        />
      </View>
      <View pointerEvents="box-none" style={styles.bottomOverlay}>
        <View style={styles.locateButton}>
          <IconButton
            icon={userCoordinates ? 'crosshairs-gps' : 'crosshairs'}
            label={t('offers.map.locate')}
            color="primaryText"
            isFloating
            onPress={() => void showUserPosition()}
          />
        </View>
        {selectedMarker &&
          ('bounds' in selectedMarker ? (
            <ClusterCards
              key={selectedMarker.id}
              cluster={selectedMarker}
              filters={filters}
              userCoordinates={userCoordinates}
            />
          ) : (
            <PinCard pin={selectedMarker} userCoordinates={userCoordinates} />
          ))}
      </View>
    </>
  );
}
