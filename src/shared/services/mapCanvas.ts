import type {Bounds, Coordinates} from '@zuckerl/contracts';
import type {ReactElement} from 'react';

export interface CanvasMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** May be drawn once as a bitmap, so it must change only with `id`, `isSelected` or the theme. */
  content: ReactElement;
  /** The point of `content` that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  isSelected: boolean;
  onPress: () => void;
}

/** A north-up map that fills its parent. */
export interface MapCanvasProps {
  accessibilityLabel: string;
  /** The map starts at these bounds, and moves to them whenever their identity changes. */
  targetBounds: Bounds;
  markers: CanvasMarker[];
  /** Undefined hides the user's position. */
  userCoordinates: Coordinates | undefined;
  /** Receives the visible bounds after each movement. */
  onBoundsChange: (bounds: Bounds) => void;
  /** A press outside of every marker. */
  onBackgroundPress: () => void;
}
