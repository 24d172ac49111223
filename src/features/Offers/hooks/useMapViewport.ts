import type {Bounds, Coordinates} from '@zuckerl/contracts';
import {useMemo, useState} from 'react';
import {
  areBoundsSimilar,
  getNeighborhoodBounds,
  getRevealingBounds,
} from '../utils/mapBounds';
import type {OfferFilters} from './useOfferFilters';

interface Viewport {
  /** Where the app last moved the map. */
  targetBounds: Bounds;
  visibleBounds: Bounds;
  searchedBounds: Bounds;
}

interface MapViewport extends Viewport {
  hasLeftSearchedArea: boolean;
  setVisibleBounds: (bounds: Bounds) => void;
  searchVisibleArea: () => void;
  /** Moves the map and searches there. */
  showBounds: (bounds: Bounds) => void;
  /** Moves the map if a marker at `position` is not fully visible, without a new search. */
  revealMarker: (position: Coordinates) => void;
}

function createViewport(bounds: Bounds): Viewport {
  return {targetBounds: bounds, visibleBounds: bounds, searchedBounds: bounds};
}

/** The map follows `center` until the user moves it. New `filters` apply to the visible area. */
export function useMapViewport(
  {lat, lng}: Coordinates,
  aspectRatio: number,
  filters: OfferFilters,
): MapViewport {
  const startBounds = useMemo(
    () => getNeighborhoodBounds({lat, lng}, aspectRatio),
    [aspectRatio, lat, lng],
  );
  const [viewport, setViewport] = useState(() => createViewport(startBounds));
  const [previousStartBounds, setPreviousStartBounds] = useState(startBounds);
  const [previousFilters, setPreviousFilters] = useState(filters);

  function searchVisibleArea(): void {
    setViewport(current => ({
      ...current,
      searchedBounds: current.visibleBounds,
    }));
  }

  function revealMarker(position: Coordinates): void {
    setViewport(current => {
      const bounds = getRevealingBounds(position, current.visibleBounds);
      return bounds
        ? {...current, targetBounds: bounds, visibleBounds: bounds}
        : current;
    });
  }

  if (startBounds !== previousStartBounds) {
    setPreviousStartBounds(startBounds);
    if (areBoundsSimilar(previousStartBounds, viewport.visibleBounds)) {
      setViewport(createViewport(startBounds));
    }
  }
  if (filters !== previousFilters) {
    setPreviousFilters(filters);
    searchVisibleArea();
  }

  return {
    ...viewport,
    hasLeftSearchedArea: !areBoundsSimilar(
      viewport.searchedBounds,
      viewport.visibleBounds,
    ),
    setVisibleBounds: visibleBounds =>
      setViewport(current => ({...current, visibleBounds})),
    searchVisibleArea,
    revealMarker,
    showBounds: bounds => setViewport(createViewport(bounds)),
  };
}
