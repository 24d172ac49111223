import type {OfferCategory, OfferKind} from '@zuckerl/contracts';
import {useState} from 'react';

/** The filter fields of a `listOffers` request. */
export interface OfferFilters {
  query?: string;
  category?: OfferCategory;
  kind?: OfferKind;
}

export interface OfferFilterState {
  filters: OfferFilters;
  /** As a `key`, it clears the search field on each reset. */
  resetCount: number;
  setQuery: (query: string) => void;
  setCategory: (category: OfferCategory | undefined) => void;
  setKind: (kind: OfferKind | undefined) => void;
  resetFilters: () => void;
}

export function useOfferFilters(): OfferFilterState {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<OfferCategory>();
  const [kind, setKind] = useState<OfferKind>();
  const [resetCount, setResetCount] = useState(0);

  function resetFilters(): void {
    setQuery('');
    setCategory(undefined);
    setKind(undefined);
    setResetCount(count => count + 1);
  }

  return {
    filters: {query: query || undefined, category, kind},
    resetCount,
    setQuery,
    setCategory,
    setKind,
    resetFilters,
  };
}
