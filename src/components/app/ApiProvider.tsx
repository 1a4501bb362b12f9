import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import { configureApiClient } from '@/lib/api/client';
import { createQueryClient } from '@/lib/queryClient';
import { createPersistOptions } from '@/lib/queryPersistence';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/session';

interface ApiProviderProps {
  children: ReactNode;
}

function subscribeToAppFocus(setFocused: (isFocused: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
}

/** The reset is synchronous, so the next user never renders the previous user's data. */
function resetCacheOnUserChange(queryClient: QueryClient): () => void {
  return useSessionStore.subscribe(({ userId }, { userId: previousUserId }) => {
    if (previousUserId !== null && userId !== previousUserId) void queryClient.resetQueries();
  });
}

/** Provides the query cache, and connects it and the HTTP client to the session and the device. */
export function ApiProvider({ children }: ApiProviderProps) {
  const { apiBaseUrl, connectivity } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  // A layout effect runs before the children's effects, which may send requests.
  useLayoutEffect(() => {
    configureApiClient({
      baseUrl: apiBaseUrl,
      getAccessToken: () => useSessionStore.getState().accessToken,
      onUnauthorized: () => useSessionStore.getState().expireSession(),
    });
    onlineManager.setEventListener(connectivity.subscribe);
    focusManager.setEventListener(subscribeToAppFocus);
  }, [apiBaseUrl, connectivity]);

  useEffect(() => resetCacheOnUserChange(queryClient), [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
