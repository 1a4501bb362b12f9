import { AuthRequest } from 'expo-auth-session';

import { resolveApiUrl } from './api/client';
import { exchangeAuthorizationCode, getProfile, type UserProfile } from './api/generated';

const CLIENT_ID = 'fernfork-app';

export interface AuthorizationRequest {
  url: string;
  redirectUri: string;
  state: string;
  codeVerifier: string;
}

export function createBearerHeader(accessToken: string) {
  return { Authorization: `Bearer ${accessToken}` };
}

export async function createAuthorizationRequest(
  redirectUri: string,
): Promise<AuthorizationRequest> {
  const request = new AuthRequest({ clientId: CLIENT_ID, redirectUri });
  const url = await request.makeAuthUrlAsync({
    authorizationEndpoint: resolveApiUrl('/oauth/authorize'),
  });
  if (!request.codeVerifier)
    throw new Error('AuthRequest.codeVerifier is missing after makeAuthUrlAsync');
  return { url, redirectUri, state: request.state, codeVerifier: request.codeVerifier };
}

/** Returns the authorization code if `link` is the response to `request`, and otherwise null. */
export function parseAuthorizationCode(link: string, request: AuthorizationRequest): string | null {
  if (!link.startsWith(`${request.redirectUri}?`)) return null;
  const { searchParams } = new URL(link);
  return searchParams.get('state') === request.state ? searchParams.get('code') : null;
}

export async function fetchSession(
  code: string,
  request: AuthorizationRequest,
): Promise<{ accessToken: string; profile: UserProfile }> {
  const { data: token } = await exchangeAuthorizationCode({
    body: {
      grant_type: 'authorization_code',
      client_id: CLIENT_ID,
      code,
      redirect_uri: request.redirectUri,
      code_verifier: request.codeVerifier,
    },
  });
  const { data: profile } = await getProfile({ headers: createBearerHeader(token.access_token) });
  return { accessToken: token.access_token, profile };
}
