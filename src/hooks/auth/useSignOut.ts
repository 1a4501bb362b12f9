import { useMutation } from '@tanstack/react-query';

import { endCurrentSessionMutation } from '@/lib/api/generated/@tanstack/react-query.gen';
import { createBearerHeader } from '@/lib/authorization';
import { useSessionStore } from '@/stores/session';

/** Signs out at once, offline too. If the server is unreachable, its session expires unused. */
export function useSignOut(): () => void {
  const { mutate: revokeSession } = useMutation(endCurrentSessionMutation());

  return () => {
    const { accessToken, endSession } = useSessionStore.getState();
    endSession();
    if (accessToken) revokeSession({ headers: createBearerHeader(accessToken) });
  };
}
