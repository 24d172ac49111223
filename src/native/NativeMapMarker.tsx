import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {CanvasMarker} from '@/shared/services/mapCanvas';

/** Icons and SVG are drawn a few frames after the layout. */
const DRAWING_DURATION_MS = 500;
const ANCHOR_FRACTIONS = {center: 0.5, bottom: 1};

export function NativeMapMarker({
  marker,
}: {
  marker: CanvasMarker;
}): ReactElement {
  const [height, setHeight] = useState(0);
  const [isDrawn, setIsDrawn] = useState(false);
  const anchorFraction = ANCHOR_FRACTIONS[marker.anchor];

  useEffect(() => {
    if (height === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setIsDrawn(true), DRAWING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [height]);

  return (
    <Marker
      identifier={marker.id}
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{x: 0.5, y: anchorFraction}}
      centerOffset={{x: 0, y: height * (0.5 - anchorFraction)}}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={!isDrawn}
      // On iOS the press would otherwise bubble to the map's `onPress`.
      stopPropagation
      onPress={() => marker.onPress()}>
      {/* Android sizes the bitmap by the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible
        role="button"
        aria-label={marker.accessibilityLabel}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
        {marker.content}
      </View>
    </Marker>
  );
}
