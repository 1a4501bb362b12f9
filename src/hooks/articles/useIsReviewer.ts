import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

export function useIsReviewer(): boolean {
  return useCurrentUser()?.roles.includes('reviewer') ?? false;
}
