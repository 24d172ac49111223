import type {Bounds} from '@zuckerl/contracts';

export interface MapCanvasProps {
  initialBounds: Bounds;
}
