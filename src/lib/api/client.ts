import { isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientConfig {
  baseUrl: string;
  getAccessToken(): string | null;
  /** Called when the server refuses the current access token. */
  onUnauthorized(): void;
}

const { defaults, interceptors } = client.instance;

export function configureApiClient({
  baseUrl,
  getAccessToken,
  onUnauthorized,
}: ApiClientConfig): void {
  // Set on the axios instance, because the generated client's own baseURL is part of each query key.
  defaults.baseURL = baseUrl;
  defaults.timeout = REQUEST_TIMEOUT_MS;

  interceptors.request.clear();
  interceptors.request.use((request) => {
    const accessToken = getAccessToken();
    if (accessToken) {
      request.headers.set('Authorization', `Bearer ${accessToken}`, false);
    }
    return request;
  });

  interceptors.response.clear();
  interceptors.response.use(undefined, (error: unknown) => {
    // A late 401 for an earlier token must not end the session that replaced it.
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.get('Authorization') === `Bearer ${getAccessToken()}`
    ) {
      onUnauthorized();
    }
    throw error;
  });
}

/** Returns the absolute URL of a path on the API. Any other URL is returned unchanged. */
export function resolveApiUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? `${defaults.baseURL}${pathOrUrl}` : pathOrUrl;
}
