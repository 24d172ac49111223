import type {Coordinates} from '@zuckerl/contracts';

const DECIMAL_PATTERN = /-?\d+(?:[.,]\d+)?/g;

/** Reads a latitude and a longitude in decimal degrees, with decimal points or commas. */
export function parseCoordinates(text: string): Coordinates | null {
  const numbers = text.match(DECIMAL_PATTERN) ?? [];
  const [lat, lng] = numbers.map(number => Number(number.replace(',', '.')));
  return lat === undefined || lng === undefined || numbers.length > 2
    ? null
    : {lat, lng};
}
