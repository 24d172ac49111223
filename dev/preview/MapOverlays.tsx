import type {ReactElement} from 'react';
import type {CanvasMarker} from '@/shared/services/mapCanvas';
import {projectCoordinates, type Camera, type Point} from './mapCamera';

export function MarkerButton({
  marker,
  camera,
}: {
  marker: CanvasMarker;
  camera: Camera;
}): ReactElement {
  const {x, y} = projectCoordinates(camera, marker);
  return (
    <button
      aria-label={marker.accessibilityLabel}
      onClick={event => {
        event.stopPropagation();
        marker.onPress();
      }}
      style={{
        position: 'absolute',
        left: x,
        top: y,
        zIndex: marker.isSelected ? 1 : 0,
        width: 'max-content',
        translate: marker.anchor === 'bottom' ? '-50% -100%' : '-50% -50%',
        padding: 0,
        border: 0,
        background: 'none',
        cursor: 'pointer',
      }}>
      {marker.content}
    </button>
  );
}

export function UserPosition({x, y}: Point): ReactElement {
  return (
    <div
      style={{
        position: 'absolute',
        left: x - 7,
        top: y - 7,
        width: 14,
        height: 14,
        borderRadius: 7,
        background: '#2379C2',
        boxShadow: '0 0 0 3px #FFFFFF, 0 0 0 16px #3EB9F144',
      }}
    />
  );
}
