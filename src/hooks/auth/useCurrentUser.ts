import { useQuery } from '@tanstack/react-query';

import type { UserProfile } from '@/lib/api/generated';
import { getProfileOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { useIsSignedIn } from '@/stores/session';

const PROFILE_STALE_TIME_MS = 60_000;

export function useProfileQuery() {
  return useQuery({
    ...getProfileOptions(),
    enabled: useIsSignedIn(),
    staleTime: PROFILE_STALE_TIME_MS,
    meta: { cacheGroup: 'user' },
  });
}

/** Returns the signed-in user's profile, or null while signed out or before it has loaded. */
export function useCurrentUser(): UserProfile | null {
  const { data: profile } = useProfileQuery();
  return useIsSignedIn() ? (profile ?? null) : null;
}
