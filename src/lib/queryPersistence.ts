import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** How many queries of each group are stored. Earlier groups take the space first. */
const MAX_QUERY_COUNTS = { user: 50, discover: 5, venueDetail: 40 };
const MAX_PAGE_COUNT = 3;
export const PERSIST_INTERVAL_MS = 250;
// Android cannot read back an AsyncStorage value of more than 2 MB.
export const MAX_CACHE_LENGTH = 1_500_000;

type CacheGroup = keyof typeof MAX_QUERY_COUNTS;
type StoredQuery = DehydratedState['queries'][number];

declare module '@tanstack/react-query' {
  interface Register {
    /** A query that has a `cacheGroup` is stored on the device for offline use. */
    queryMeta: { cacheGroup?: CacheGroup };
  }
}

function isPaginated(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaginated(data)
        ? {
            pages: data.pages.slice(0, MAX_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
          }
        : data,
      // The error of a failed refetch holds its request headers, including the access token.
      status: 'success',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Returns the newest queries of each group that fit within the storage limits. */
function pruneQueries(queries: StoredQuery[]): StoredQuery[] {
  const candidates = Object.entries(MAX_QUERY_COUNTS).flatMap(([cacheGroup, maxCount]) =>
    queries
      .filter((query) => query.meta?.cacheGroup === cacheGroup)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(0, maxCount)
      .map(trimQuery),
  );

  const retainedQueries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength <= remainingLength) {
      retainedQueries.push(query);
      remainingLength -= queryLength;
    }
  }
  return retainedQueries;
}

function serializeClient(client: PersistedClient): string {
  const queries = pruneQueries(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'fernfork.queryCache',
      throttleTime: PERSIST_INTERVAL_MS,
      serialize: serializeClient,
    }),
    maxAge: Infinity,
    // Another version of the app may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  };
}
