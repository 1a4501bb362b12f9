import type { FakeServer } from '@dev/fakeServer/FakeServer';

import {
  createApiClient,
  createVenueName,
  type TestServer,
  type TestUser,
  type TestUserOptions,
} from './testServer';

export function createFakeTestServer({ state, url }: FakeServer): TestServer {
  async function createUser(options: TestUserOptions = {}): Promise<TestUser> {
    const { id, email, accessToken } = state.createUser(options);
    return { id, email, accessToken, client: createApiClient(url, accessToken) };
  }

  return {
    client: createApiClient(url),
    createUser,

    async createVenue({ name = createVenueName() } = {}, existingOwner) {
      const owner = existingOwner ?? (await createUser());
      return { id: state.createVenue({ name, ownerId: owner.id }).id, name, owner };
    },

    async setClockOffset(offsetSeconds) {
      state.clockOffsetSeconds = offsetSeconds;
    },
  };
}
