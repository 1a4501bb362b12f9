import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient, QueryMeta } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createQueryClient } from './queryClient';
import { createPersistOptions, MAX_CACHE_LENGTH } from './queryPersistence';

function storeQuery(
  queryClient: QueryClient,
  key: string,
  data: unknown,
  meta: QueryMeta,
  updatedAt = 1,
) {
  queryClient.setQueryDefaults([key], { meta });
  queryClient.setQueryData([key], data, { updatedAt });
}

async function saveAndRestore(queryClient: QueryClient): Promise<QueryClient> {
  await persistQueryClientSave({ queryClient, ...createPersistOptions() });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...createPersistOptions() });
  return restoredClient;
}

const listKeys = (queryClient: QueryClient) =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);

test('only a query with a cache group is stored', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, 'profile', 'Sam', { cacheGroup: 'user' });
  storeQuery(queryClient, 'evidence', 'private', {});

  expect(listKeys(await saveAndRestore(queryClient))).toEqual(['profile']);
});

test('only the five newest searches are stored', async () => {
  const queryClient = createQueryClient();
  for (const updatedAt of [1, 2, 3, 4, 5, 6]) {
    storeQuery(queryClient, String(updatedAt), [], { cacheGroup: 'discover' }, updatedAt);
  }

  expect(listKeys(await saveAndRestore(queryClient))).toEqual(['6', '5', '4', '3', '2']);
});

test('only the first three pages of a search are stored', async () => {
  const queryClient = createQueryClient();
  storeQuery(
    queryClient,
    'search',
    { pages: [1, 2, 3, 4], pageParams: [0, 1, 2, 3] },
    { cacheGroup: 'discover' },
  );

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['search'])).toEqual({
    pages: [1, 2, 3],
    pageParams: [0, 1, 2],
  });
});

test('the user’s data takes precedence when the cache is full', async () => {
  const queryClient = createQueryClient();
  const largeText = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  storeQuery(queryClient, 'venue', largeText, { cacheGroup: 'venueDetail' }, 2);
  storeQuery(queryClient, 'cards', largeText, { cacheGroup: 'user' }, 1);

  expect(listKeys(await saveAndRestore(queryClient))).toEqual(['cards']);
});

test('a failed refetch stores the earlier data without the error', async () => {
  const queryClient = createQueryClient();
  storeQuery(queryClient, 'profile', 'Sam', { cacheGroup: 'user' });
  await queryClient.prefetchQuery({
    queryKey: ['profile'],
    queryFn: () => Promise.reject({ token: 'secret' }),
  });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['profile'])).toBe('Sam');
  expect(await AsyncStorage.getItem('fernfork.queryCache')).not.toContain('secret');
});
