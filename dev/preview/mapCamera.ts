import type {Bounds, Coordinates} from '@zuckerl/contracts';

/** In Austria, a degree of latitude is this many times as long as one of longitude. */
export const LATITUDE_SCALE = 1.48;
const MIN_SCALE = 25;
const MAX_SCALE = 400_000;

export interface Point {
  x: number;
  y: number;
}

/** The centre and size of the viewport. `scale` is in pixels per degree of longitude. */
export interface Camera extends Coordinates {
  scale: number;
  width: number;
  height: number;
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function fitCamera(
  {north, south, east, west}: Bounds,
  width: number,
  height: number,
): Camera {
  const scale = Math.min(
    width / (east - west),
    height / ((north - south) * LATITUDE_SCALE),
  );
  return {
    lat: (north + south) / 2,
    lng: (east + west) / 2,
    scale,
    width,
    height,
  };
}

export function projectCoordinates(
  camera: Camera,
  {lat, lng}: Coordinates,
): Point {
  return {
    x: camera.width / 2 + (lng - camera.lng) * camera.scale,
    y: camera.height / 2 - (lat - camera.lat) * camera.scale * LATITUDE_SCALE,
  };
}

export function getVisibleBounds({
  lat,
  lng,
  scale,
  width,
  height,
}: Camera): Bounds {
  const latitudeRadius = height / 2 / scale / LATITUDE_SCALE;
  const longitudeRadius = width / 2 / scale;
  return {
    north: lat + latitudeRadius,
    south: lat - latitudeRadius,
    east: lng + longitudeRadius,
    west: lng - longitudeRadius,
  };
}

/** Moves the map's content by `offset` pixels. The centre stays in Europe. */
export function panCamera(camera: Camera, offset: Point): Camera {
  return {
    ...camera,
    lat: clampValue(
      camera.lat + offset.y / camera.scale / LATITUDE_SCALE,
      35,
      60,
    ),
    lng: clampValue(camera.lng - offset.x / camera.scale, 0, 30),
  };
}

/** `pivot` is the offset from the viewport's centre of the point that stays fixed. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  pivot: Point = {x: 0, y: 0},
): Camera {
  const centeredCamera = panCamera(camera, {x: -pivot.x, y: -pivot.y});
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  return panCamera({...centeredCamera, scale}, pivot);
}
