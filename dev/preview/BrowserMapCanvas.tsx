import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
  type WheelEvent,
} from 'react';
import {IconButton} from '@/shared/components/IconButton';
import type {MapCanvasProps} from '@/shared/services/mapCanvas';
import {MapBackground} from './MapBackground';
import {
  fitCamera,
  getVisibleBounds,
  panCamera,
  projectCoordinates,
  zoomCamera,
  type Camera,
  type Point,
} from './mapCamera';
import {MarkerButton, UserPosition} from './MapOverlays';

const SETTLE_DELAY_MS = 150;
const MIN_DRAG_DISTANCE = 4;
const WHEEL_DELTA_PER_DOUBLING = 250;

const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
};
const SURFACE_STYLE: CSSProperties = {
  ...FILL_STYLE,
  cursor: 'grab',
  touchAction: 'none',
  userSelect: 'none',
};
const ZOOM_BUTTONS_STYLE: CSSProperties = {
  position: 'absolute',
  top: 100,
  right: 24,
  display: 'grid',
  gap: 8,
};

/** Pans by dragging, and zooms with the wheel or two buttons. */
export function BrowserMapCanvas({
  accessibilityLabel,
  targetBounds,
  markers,
  userCoordinates,
  onBoundsChange,
  onBackgroundPress,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const drag = useRef<{origin: Point; camera: Camera; hasMoved: boolean}>(null);
  const [camera, setCamera] = useState<Camera>();
  const reportBounds = useEffectEvent(onBoundsChange);

  useLayoutEffect(() => {
    // A map on a hidden tab has no size.
    const width = container.current?.clientWidth || window.innerWidth;
    const height = container.current?.clientHeight || window.innerHeight;
    setCamera(fitCamera(targetBounds, width, height));
  }, [targetBounds]);

  useEffect(() => {
    const timer =
      camera &&
      setTimeout(() => reportBounds(getVisibleBounds(camera)), SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera]);

  function continueDrag(event: PointerEvent): void {
    if (!drag.current || event.buttons === 0) {
      return;
    }
    const offset = {
      x: event.clientX - drag.current.origin.x,
      y: event.clientY - drag.current.origin.y,
    };
    if (
      drag.current.hasMoved ||
      Math.hypot(offset.x, offset.y) >= MIN_DRAG_DISTANCE
    ) {
      drag.current.hasMoved = true;
      event.currentTarget.setPointerCapture(event.pointerId);
      setCamera(panCamera(drag.current.camera, offset));
    }
  }

  function changeZoom(factor: number, pivot?: Point): void {
    setCamera(current => current && zoomCamera(current, factor, pivot));
  }

  function zoomAtPointer(event: WheelEvent): void {
    const {x, y, width, height} = event.currentTarget.getBoundingClientRect();
    changeZoom(2 ** (-event.deltaY / WHEEL_DELTA_PER_DOUBLING), {
      x: event.clientX - x - width / 2,
      y: event.clientY - y - height / 2,
    });
  }

  return (
    <div
      ref={container}
      role="group"
      aria-label={accessibilityLabel}
      style={FILL_STYLE}>
      {camera && (
        <div
          style={SURFACE_STYLE}
          onPointerDown={({clientX, clientY}) => {
            drag.current = {
              origin: {x: clientX, y: clientY},
              camera,
              hasMoved: false,
            };
          }}
          onPointerMove={continueDrag}
          onWheel={zoomAtPointer}
          onClick={() => {
            if (!drag.current?.hasMoved) {
              onBackgroundPress();
            }
          }}>
          <MapBackground camera={camera} />
          {userCoordinates && (
            <UserPosition {...projectCoordinates(camera, userCoordinates)} />
          )}
          {markers.map(marker => (
            <MarkerButton key={marker.id} marker={marker} camera={camera} />
          ))}
        </div>
      )}
      <div style={ZOOM_BUTTONS_STYLE}>
        <IconButton
          icon="plus"
          label="Zoom in"
          size={36}
          isFloating
          onPress={() => changeZoom(2)}
        />
        <IconButton
          icon="minus"
          label="Zoom out"
          size={36}
          isFloating
          onPress={() => changeZoom(0.5)}
        />
      </div>
    </div>
  );
}
