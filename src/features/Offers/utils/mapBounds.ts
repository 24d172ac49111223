import {
  getDistanceMeters,
  type Bounds,
  type Coordinates,
} from '@zuckerl/contracts';

/** In degrees of latitude: about 3 km and 220 m. */
const NEIGHBORHOOD_SPAN = 0.026;
const MIN_CLUSTER_SPAN = 0.002;
/** Keeps a cluster's outermost markers clear of the map's edges and controls. */
const CLUSTER_PADDING_FACTOR = 1.6;
const MIN_SEPARABLE_DISTANCE_METERS = 30;
const MIN_ZOOM_FACTOR = 1.3;
/** A smaller movement of an edge, as a fraction of the span, counts as rounding by the map. */
const MOVEMENT_TOLERANCE = 0.08;
/** The fractions of the map that would cut off or cover a selected marker. Its card is at the bottom. */
const MARKER_MARGINS = {top: 0.22, bottom: 0.42, side: 0.22};

function getCenter({north, south, east, west}: Bounds): Coordinates {
  return {lat: (north + south) / 2, lng: (east + west) / 2};
}

function getLatitudeSpan({north, south}: Bounds): number {
  return north - south;
}

/** The length of a degree of longitude at `lat`, in degrees of latitude. */
function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** `aspectRatio` is the map's width divided by its height. */
function createBounds(
  {lat, lng}: Coordinates,
  latitudeSpan: number,
  aspectRatio: number,
): Bounds {
  const longitudeSpan = (latitudeSpan * aspectRatio) / getLongitudeScale(lat);
  return {
    north: lat + latitudeSpan / 2,
    south: lat - latitudeSpan / 2,
    east: lng + longitudeSpan / 2,
    west: lng - longitudeSpan / 2,
  };
}

export function getNeighborhoodBounds(
  center: Coordinates,
  aspectRatio: number,
): Bounds {
  return createBounds(
    center,
    NEIGHBORHOOD_SPAN / Math.min(1, aspectRatio),
    aspectRatio,
  );
}

/** The bounds that zoom in on a cluster, or null if zooming would not separate its branches. */
export function getClusterZoomBounds(
  clusterBounds: Bounds,
  searchedBounds: Bounds,
  aspectRatio: number,
): Bounds | null {
  const {north, south, east, west} = clusterBounds;
  const center = getCenter(clusterBounds);
  const fittedSpan = Math.max(
    north - south,
    ((east - west) * getLongitudeScale(center.lat)) / aspectRatio,
  );
  const latitudeSpan = Math.max(
    MIN_CLUSTER_SPAN,
    fittedSpan * CLUSTER_PADDING_FACTOR,
  );
  const isSeparable =
    getDistanceMeters({lat: north, lng: west}, {lat: south, lng: east}) >=
      MIN_SEPARABLE_DISTANCE_METERS &&
    getLatitudeSpan(searchedBounds) / latitudeSpan >= MIN_ZOOM_FACTOR;
  return isSeparable ? createBounds(center, latitudeSpan, aspectRatio) : null;
}

/** How far `value` lies above `max`, or as a negative number below `min`. */
function getOvershoot(value: number, min: number, max: number): number {
  return value - Math.min(max, Math.max(min, value));
}

/** Shifts the visible bounds just enough to show a selected marker whole, or returns null if it is. */
export function getRevealingBounds(
  {lat, lng}: Coordinates,
  {north, south, east, west}: Bounds,
): Bounds | null {
  const {top, bottom, side} = MARKER_MARGINS;
  const height = north - south;
  const width = east - west;
  const latitudeShift = getOvershoot(
    lat,
    south + height * bottom,
    north - height * top,
  );
  const longitudeShift = getOvershoot(
    lng,
    west + width * side,
    east - width * side,
  );
  if (latitudeShift === 0 && longitudeShift === 0) {
    return null;
  }
  return {
    north: Math.min(90, north + latitudeShift),
    south: south + latitudeShift,
    east: east + longitudeShift,
    west: west + longitudeShift,
  };
}

export function areBoundsSimilar(first: Bounds, second: Bounds): boolean {
  const latitudeTolerance = getLatitudeSpan(first) * MOVEMENT_TOLERANCE;
  const longitudeTolerance = (first.east - first.west) * MOVEMENT_TOLERANCE;
  return (
    Math.abs(first.north - second.north) <= latitudeTolerance &&
    Math.abs(first.south - second.south) <= latitudeTolerance &&
    Math.abs(first.east - second.east) <= longitudeTolerance &&
    Math.abs(first.west - second.west) <= longitudeTolerance
  );
}

export function isInsideBounds(
  {lat, lng}: Coordinates,
  {north, south, east, west}: Bounds,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
