import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import type {MapCanvasProps} from '@/shared/services/mapCanvas';

/** Renders each marker as a button. Tests fire `boundsChange` and `backgroundPress` on the labelled view. */
export function TestMapCanvas({
  accessibilityLabel,
  markers,
}: MapCanvasProps): ReactElement {
  return (
    <View aria-label={accessibilityLabel}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          aria-selected={marker.isSelected}
          onPress={marker.onPress}>
          {marker.content}
        </Pressable>
      ))}
    </View>
  );
}
