import {
  AUSTRIA_BOUNDS,
  MAX_MARKER_COUNT,
  type Bounds,
  type Coordinates,
  type OfferMarker,
} from '@zuckerl/contracts';
import fc from 'fast-check';
import {createMarkers} from '../../../backend/src/offers/markers';
import {OfferTable} from '../../../backend/src/offers/offerTable';
import {buildBranch, buildOffer} from '../../support/builders';

interface MapArea {
  bounds: Bounds;
  positions: Coordinates[];
}

const PROPERTY_OPTIONS = {seed: 20270615, numRuns: 60};
const {north: NORTH, west: WEST} = AUSTRIA_BOUNDS;

/** Percentages above 100 or below 0 lie outside the bounds, and 0 and 100 on their edge. */
const percentage = fc.noBias(fc.integer({min: -10, max: 110}));
const mapAreaArbitrary = fc
  .record({
    spanDegrees: fc.constantFrom(0, 0.00001, 0.004, 0.05, 0.11, 0.7, 2.6),
    offsets: fc.array(fc.tuple(percentage, percentage), {
      maxLength: 400,
      size: 'max',
    }),
  })
  .map(({spanDegrees, offsets}): MapArea => ({
    bounds: {
      north: NORTH,
      south: NORTH - spanDegrees,
      east: WEST + spanDegrees,
      west: WEST,
    },
    positions: offsets.map(([southOffset, eastOffset]) => ({
      lat: NORTH - spanDegrees * (southOffset / 100),
      lng: WEST + spanDegrees * (eastOffset / 100),
    })),
  }));

function isInside({lat, lng}: Coordinates, bounds: Bounds): boolean {
  return (
    lat >= bounds.south &&
    lat <= bounds.north &&
    lng >= bounds.west &&
    lng <= bounds.east
  );
}

function listPositionsInside({bounds, positions}: MapArea): Coordinates[] {
  return positions.filter(position => isInside(position, bounds));
}

function createAreaMarkers({bounds, positions}: MapArea): OfferMarker[] {
  const offer = {
    ...buildOffer(),
    id: 'offer',
    partnerName: 'Forno',
    revision: 1,
    contentVersion: 1,
    branches: positions.map((position, index) => ({
      ...buildBranch(position),
      id: String(index),
    })),
  };
  return createMarkers(new OfferTable([offer]), [0], bounds);
}

function checkAnyArea(
  assertMarkers: (markers: OfferMarker[], area: MapArea) => void,
): void {
  fc.assert(
    fc.property(mapAreaArbitrary, area =>
      assertMarkers(createAreaMarkers(area), area),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('createMarkers', () => {
  it('counts each branch inside the bounds once', () => {
    checkAnyArea((markers, area) => {
      const totalCount = markers.reduce(
        (sum, marker) => sum + marker.branchCount,
        0,
      );
      expect(totalCount).toBe(listPositionsInside(area).length);
    });
  });

  it('returns at most 60 markers', () => {
    checkAnyArea(markers => {
      expect(markers.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
    });
  });

  it('gives each marker its own id', () => {
    checkAnyArea(markers => {
      expect(new Set(markers.map(({id}) => id)).size).toBe(markers.length);
    });
  });

  it("covers each branch with a pin or a cluster's bounds", () => {
    checkAnyArea((markers, area) => {
      const isCovered = (position: Coordinates): boolean =>
        markers.some(marker =>
          'bounds' in marker
            ? isInside(position, marker.bounds)
            : marker.lat === position.lat && marker.lng === position.lng,
        );
      expect(
        listPositionsInside(area).filter(position => !isCovered(position)),
      ).toEqual([]);
    });
  });

  it('returns one cluster for the bounds of the whole world', () => {
    const markers = createAreaMarkers({
      bounds: {north: 90, south: -90, east: 180, west: -180},
      positions: [
        {lat: 47.5, lng: 9.75},
        {lat: 48.2, lng: 16.37},
      ],
    });

    expect(markers).toMatchObject([{branchCount: 2}]);
  });
});
