import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import {STORAGE_KEY_PREFIX} from './persistSlice';
import {
  MAX_CACHE_AGE_MS,
  selectPersistedQueries,
} from './selectPersistedQueries';

export const QUERY_CACHE_STORAGE_KEY = `${STORAGE_KEY_PREFIX}queries`;

/** A higher version discards the stored cache; raise it when a response changes its shape. */
const QUERY_CACHE_VERSION = '1';
const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  // The app tracks the offline state itself, so nothing is paused or queued.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

function serializeCache(client: PersistedClient): string {
  const queries = selectPersistedQueries(
    client.clientState.queries,
    client.timestamp,
  );
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: QUERY_CACHE_STORAGE_KEY,
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    buster: QUERY_CACHE_VERSION,
    // The default drops a query whose last refetch failed.
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  };
}
