import {object} from 'yup';
import {numberField} from './fields';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const AUSTRIA_BOUNDS: Bounds = {
  north: 49.03,
  south: 46.37,
  east: 17.17,
  west: 9.52,
};

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

const latitudeField = numberField.required().min(-90).max(90);
const longitudeField = numberField.required().min(-180).max(180);

export const coordinatesSchema = object({
  lat: latitudeField,
  lng: longitudeField,
});

export const boundsSchema = object({
  north: latitudeField.test(
    'order',
    '${path} must not be less than south',
    (north, {parent}) => north >= (parent as Bounds).south,
  ),
  south: latitudeField,
  east: longitudeField.test(
    'order',
    '${path} must not be less than west',
    (east, {parent}) => east >= (parent as Bounds).west,
  ),
  west: longitudeField,
});

function createAustrianDegreeField(minDegrees: number, maxDegrees: number) {
  return numberField
    .required()
    .test(
      'austria',
      `\${path} must be inside Austria, between ${minDegrees} and ${maxDegrees}`,
      degrees => degrees >= minDegrees && degrees <= maxDegrees,
    );
}

export const austrianCoordinateFields = {
  lat: createAustrianDegreeField(AUSTRIA_BOUNDS.south, AUSTRIA_BOUNDS.north),
  lng: createAustrianDegreeField(AUSTRIA_BOUNDS.west, AUSTRIA_BOUNDS.east),
};

/** The great-circle distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  return (
    2 *
    EARTH_RADIUS_METERS *
    Math.asin(
      Math.min(1, Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm)),
    )
  );
}

/** Rounds to three decimals, about 100 m, before a position leaves the phone. */
export function roundCoordinates({lat, lng}: Coordinates): Coordinates {
  return {lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3))};
}
