import type {Bounds} from '@zuckerl/contracts';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {type Region} from 'react-native-maps';
import {useUnistyles} from 'react-native-unistyles';
import type {MapCanvasProps} from '@/shared/services/mapCanvas';
import {NativeMapMarker} from './NativeMapMarker';

const MOVE_DURATION_MS = 350;

function convertToRegion({north, south, east, west}: Bounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** A zoomed-out region can exceed the coordinate range, which the server refuses. */
function convertToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  // Android reports a negative delta for a region that crosses the antimeridian.
  const longitudeSpan =
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    north: Math.min(90, latitude + latitudeDelta / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: Math.min(180, longitude + longitudeSpan / 2),
    west: Math.max(-180, longitude - longitudeSpan / 2),
  };
}

export function NativeMapCanvas({
  accessibilityLabel,
  targetBounds,
  markers,
  userCoordinates,
  onBoundsChange,
  onBackgroundPress,
}: MapCanvasProps): ReactElement {
  const colorScheme = useUnistyles().theme.isDark ? 'dark' : 'light';
  const map = useRef<MapView>(null);
  const appliedBounds = useRef(targetBounds);
  const [isReady, setIsReady] = useState(false);
  const [region, setRegion] = useState(() => convertToRegion(targetBounds));

  // Android ignores camera commands until the map is ready.
  useEffect(() => {
    if (isReady && appliedBounds.current !== targetBounds) {
      appliedBounds.current = targetBounds;
      map.current?.animateToRegion(
        convertToRegion(targetBounds),
        MOVE_DURATION_MS,
      );
    }
  }, [isReady, targetBounds]);

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the map. This also redraws the markers.
      key={colorScheme}
      ref={map}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      userInterfaceStyle={colorScheme}
      showsUserLocation={userCoordinates !== undefined}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={() => onBackgroundPress()}
      onRegionChangeComplete={newRegion => {
        setRegion(newRegion);
        onBoundsChange(convertToBounds(newRegion));
      }}>
      {markers.map(marker => (
        // Selection resizes a marker, and Apple Maps ignores a new frame on a mounted one.
        <NativeMapMarker
          key={`${marker.id}:${marker.isSelected}`}
          marker={marker}
        />
      ))}
    </MapView>
  );
}
