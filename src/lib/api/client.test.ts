import type { FakeServer } from '@dev/fakeServer/FakeServer';
import { startTestServer } from '@dev/testing/testServer';
import { onlineManager } from '@tanstack/react-query';

import { configureApiClient, resolveApiUrl } from './client';
import { getErrorMessage } from './errors';
import { listFavourites } from './generated';

let server: FakeServer;
let accessToken: string | null;
const onUnauthorized = jest.fn();

beforeEach(async () => {
  server = await startTestServer();
  accessToken = server.state.createUser().accessToken;
  onUnauthorized.mockClear();
  configureApiClient({ baseUrl: server.url, getAccessToken: () => accessToken, onUnauthorized });
});

test('a request has a timeout of 15 seconds', async () => {
  const { config } = await listFavourites();

  expect(config.timeout).toBe(15_000);
});

test('a 401 for the current token is reported', async () => {
  accessToken = 'revoked-token';

  await expect(listFavourites()).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a 401 for a token that was replaced meanwhile is not reported', async () => {
  server.router.addRoute('GET', '/v1/me/favourites', ({ requireUser }) => {
    accessToken = 'new-token';
    return requireUser();
  });
  accessToken = 'revoked-token';

  await expect(listFavourites()).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('resolveApiUrl prefixes only a path', () => {
  expect(resolveApiUrl('/media/1.webp')).toBe(`${server.url}/media/1.webp`);
  expect(resolveApiUrl('file:///photo.jpg')).toBe('file:///photo.jpg');
});

describe('getErrorMessage', () => {
  test('returns the message of a refusal', async () => {
    server.refuseRequests('GET', '/v1/me/favourites', 409, {
      code: 'conflict',
      message: 'Not now.',
    });

    expect(await listFavourites().catch(getErrorMessage)).toBe('Not now.');
  });

  test('prefers a field error to the technical message of a validation refusal', async () => {
    server.refuseRequests('GET', '/v1/me/favourites', 422, {
      code: 'invalid_input',
      message: 'name must have at most 80 characters, got 81',
      fieldErrors: { name: 'Use up to 80 characters.' },
    });

    expect(await listFavourites().catch(getErrorMessage)).toBe('Use up to 80 characters.');
  });

  test('names a timeout', async () => {
    server.router.addRoute('GET', '/v1/me/favourites', () => new Promise(() => {}));

    expect(await listFavourites({ timeout: 20 }).catch(getErrorMessage)).toMatch('took too long');
  });

  test('says that the network is needed while offline', async () => {
    server.isReachable = false;
    onlineManager.setOnline(false);

    expect(await listFavourites().catch(getErrorMessage)).toMatch('needs a network connection');
  });

  test('says that the server is unreachable while online', async () => {
    server.isReachable = false;

    expect(await listFavourites().catch(getErrorMessage)).toMatch('can’t reach Fernfork');
  });

  test('hides the text of a programming error', () => {
    expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
      'Something went wrong. Please try again.',
    );
  });
});
