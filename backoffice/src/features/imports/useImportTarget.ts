import {IMPORT_KINDS} from '@zuckerl/contracts';
import {useSearchParams} from 'react-router-dom';
import type {ImportTarget} from './sendRows';

interface ImportTargetState extends ImportTarget {
  setKind: (kind: string) => void;
  setOfferId: (offerId: string) => void;
}

/** The target is stored in the URL, so that other pages can link to an import. */
export function useImportTarget(): ImportTargetState {
  const [searchParams, setSearchParams] = useSearchParams();

  return {
    kind:
      IMPORT_KINDS.find(kind => kind === searchParams.get('kind')) ??
      'branches',
    offerId: searchParams.get('offerId') ?? '',
    setKind: kind => setSearchParams({kind}, {replace: true}),
    setOfferId: offerId =>
      setSearchParams({kind: 'branches', offerId}, {replace: true}),
  };
}
