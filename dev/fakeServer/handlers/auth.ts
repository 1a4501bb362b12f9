import { randomUUID } from 'node:crypto';

import type {
  EndCurrentSessionData,
  EndCurrentSessionResponse,
  ExchangeAuthorizationCodeData,
  TokenResponse,
} from '@/lib/api/generated';

import { Refusal } from '../refusal';
import type { HandlerContext } from '../router';
import type { FakeUser } from '../state';

export function registerAuthHandlers({ router }: HandlerContext) {
  let approvedUser: FakeUser | null = null;

  /** Stands in for the hosted page: returns the link to which it redirects once `user` signs in. */
  function approveSignIn(authorizationUrl: string, user: FakeUser): string {
    const { searchParams } = new URL(authorizationUrl);
    approvedUser = user;
    return `${searchParams.get('redirect_uri')}?code=${randomUUID()}&state=${searchParams.get('state')}`;
  }

  /** Makes the server refuse the token that the app holds for `user`. */
  function expireSession(user: FakeUser): void {
    user.accessToken = randomUUID();
  }

  router.addRoute<ExchangeAuthorizationCodeData, TokenResponse>('POST', '/oauth/token', () => {
    if (!approvedUser)
      throw new Refusal(400, { code: 'bad_request', message: 'No sign-in was approved' });
    const { accessToken } = approvedUser;
    approvedUser = null;
    return { access_token: accessToken, token_type: 'Bearer' };
  });

  router.addRoute<EndCurrentSessionData, EndCurrentSessionResponse>(
    'DELETE',
    '/v1/me/session',
    ({ requireUser }) => expireSession(requireUser()),
  );

  return { approveSignIn, expireSession };
}
