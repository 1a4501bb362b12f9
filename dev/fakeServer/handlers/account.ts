import type {
  DeleteAccountData,
  DeleteAccountResponse,
  GetProfileData,
  UpdateProfileData,
  UserProfile,
  UserRole,
} from '@/lib/api/generated';

import type { HandlerContext } from '../router';
import { type FakeUser, SW1A_1AA } from '../state';

export function registerAccountHandlers({ router, state }: HandlerContext) {
  function toProfile({ id, email, displayName, homePostcode, isReviewer }: FakeUser): UserProfile {
    const roles: UserRole[] = ['diner'];
    if ([...state.venues.values()].some(({ ownerId }) => ownerId === id)) roles.push('manager');
    if (isReviewer) roles.push('reviewer');
    return {
      id,
      email,
      displayName,
      homePostcode,
      // The fake has no postcode table, so every home is at the same point.
      homeLocation: homePostcode
        ? { kind: 'postcode', label: homePostcode, county: null, ...SW1A_1AA }
        : null,
      photo: null,
      roles,
      createdAt: '2027-01-01T00:00:00Z',
    };
  }

  router.addRoute<GetProfileData, UserProfile>('GET', '/v1/me', ({ requireUser }) =>
    toProfile(requireUser()),
  );

  router.addRoute<UpdateProfileData, UserProfile>('PATCH', '/v1/me', ({ body, requireUser }) => {
    const user = requireUser();
    user.displayName = body.displayName ?? user.displayName;
    if (body.homePostcode !== undefined) user.homePostcode = body.homePostcode || null;
    return toProfile(user);
  });

  router.addRoute<DeleteAccountData, DeleteAccountResponse>(
    'DELETE',
    '/v1/me',
    ({ requireUser }) => {
      state.users.delete(requireUser().id);
    },
  );
}
