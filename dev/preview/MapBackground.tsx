import {BUNDLED_CITIES} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useUnistyles} from 'react-native-unistyles';
import {
  getVisibleBounds,
  LATITUDE_SCALE,
  projectCoordinates,
  type Camera,
} from './mapCamera';

const PALETTES = {
  light: {
    block: '#E3E7EC',
    landmark: '#EFE9DF',
    park: '#CDE8CF',
    street: '#F7F8FA',
    road: '#FFFFFF',
    roadEdge: '#D8DDE4',
    water: '#ABD9F5',
  },
  dark: {
    block: '#121417',
    landmark: '#1B1917',
    park: '#14261C',
    street: '#1E2125',
    road: '#30343A',
    roadEdge: '#0D0E10',
    water: '#15344B',
  },
};
type Palette = typeof PALETTES.light;

const MIN_BLOCK_SIZE = 26;
/** The block size in degrees changes by this factor between two levels of detail. */
const DETAIL_FACTOR = 3;
const MARGIN_BLOCK_COUNT = 3;
const ROAD_INTERVAL = 5;
const RIVER_INTERVAL = 15;
const RIVER_OFFSET = 2;
/** Below this scale only the state capitals, which lead the city list, are labelled. */
const MIN_TOWN_LABEL_SCALE = 400;
const CAPITAL_COUNT = 9;

/** A deterministic pseudo-random number in [0, 1). */
function hashCell(column: number, row: number): number {
  return Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43758.5453) % 1;
}

function getBlockColor(column: number, row: number, palette: Palette): string {
  if (hashCell(Math.floor(column / 2), Math.floor(row / 2)) < 0.1) {
    return palette.park;
  }
  return hashCell(column, row) > 0.88 ? palette.landmark : palette.block;
}

function listIndexes(min: number, max: number): number[] {
  return Array.from(
    {length: Math.ceil(max - min) + 2 * MARGIN_BLOCK_COUNT},
    (_value, index) => Math.floor(min) - MARGIN_BLOCK_COUNT + index,
  );
}

/** A fictional street map: a distorted grid, fixed to the coordinates, with the real city names. */
export function MapBackground({camera}: {camera: Camera}): ReactElement {
  const {theme} = useUnistyles();
  const palette = PALETTES[theme.isDark ? 'dark' : 'light'];
  const {north, south, east, west} = getVisibleBounds(camera);
  const columnDegrees =
    DETAIL_FACTOR **
    Math.ceil(
      Math.log(MIN_BLOCK_SIZE / camera.scale) / Math.log(DETAIL_FACTOR),
    );
  const rowDegrees = columnDegrees / LATITUDE_SCALE;
  const columns = listIndexes(west / columnDegrees, east / columnDegrees);
  const rows = listIndexes(south / rowDegrees, north / rowDegrees);

  function formatVertex(column: number, row: number): string {
    const {x, y} = projectCoordinates(camera, {
      lng:
        (column +
          0.8 * Math.sin(row / 3.7) +
          0.3 * Math.sin(column * 1.3 + row / 5)) *
        columnDegrees,
      lat:
        (row +
          0.7 * Math.sin(column / 4.3) +
          0.3 * Math.sin(row * 1.1 + column / 6)) *
        rowDegrees,
    });
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  }

  const traceColumn = (column: number): string =>
    `M${rows.map(row => formatVertex(column, row)).join(' ')}`;
  const traceRow = (row: number): string =>
    `M${columns.map(column => formatVertex(column, row)).join(' ')}`;
  const isRoad = (index: number): boolean => index % ROAD_INTERVAL === 0;
  const roads = [
    ...columns.filter(isRoad).map(traceColumn),
    ...rows.filter(isRoad).map(traceRow),
  ].join('');
  const rivers = columns
    .filter(column => column % RIVER_INTERVAL === RIVER_OFFSET)
    .map(traceColumn)
    .join('');
  const cities =
    camera.scale < MIN_TOWN_LABEL_SCALE
      ? BUNDLED_CITIES.slice(0, CAPITAL_COUNT)
      : BUNDLED_CITIES;

  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      fill="none"
      strokeLinejoin="round">
      <g stroke={palette.street} strokeWidth={4}>
        {columns.flatMap(column =>
          rows.map(row => (
            <polygon
              key={`${column}:${row}`}
              points={[
                formatVertex(column, row),
                formatVertex(column + 1, row),
                formatVertex(column + 1, row + 1),
                formatVertex(column, row + 1),
              ].join(' ')}
              fill={getBlockColor(column, row, palette)}
            />
          )),
        )}
      </g>
      <path d={rivers} stroke={palette.street} strokeWidth={34} />
      <path d={rivers} stroke={palette.water} strokeWidth={24} />
      <path d={roads} stroke={palette.roadEdge} strokeWidth={11} />
      <path d={roads} stroke={palette.road} strokeWidth={9} />
      <g
        fill={theme.colors.textSecondary}
        stroke={palette.street}
        strokeWidth={4}
        paintOrder="stroke"
        textAnchor="middle"
        style={{font: '600 14px system-ui'}}>
        {cities.map(city => (
          <text key={city.id} {...projectCoordinates(camera, city)}>
            {city.name}
          </text>
        ))}
      </g>
    </svg>
  );
}
