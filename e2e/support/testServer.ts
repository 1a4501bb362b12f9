import type { VenueCreateRequest } from '@/lib/api/generated';
import { type Client, createClient } from '@/lib/api/generated/client';

export interface TestUser {
  id: string;
  email: string;
  accessToken: string;
  /** Pass it as `client` to a generated API function to call the API as this user. */
  client: Client;
}

export interface TestUserOptions {
  /** The address of a demo account signs in as that account. Defaults to a new address. */
  email?: string;
  /** Null leaves profile setup unfinished. */
  displayName?: string | null;
}

export interface TestVenue {
  id: string;
  name: string;
  owner: TestUser;
}

/** Creates the rows that a test starts from, on the real server or the fake one. */
export interface TestServer {
  /** A signed-out API client. */
  client: Client;
  createUser(options?: TestUserOptions): Promise<TestUser>;
  /** Creates a published venue with one photo, by default at SW1A 1AA and with a new owner. */
  createVenue(values?: Partial<VenueCreateRequest>, owner?: TestUser): Promise<TestVenue>;
  /** Sets the server's clock ahead of real time until the test ends. */
  setClockOffset(offsetSeconds: number): Promise<void>;
}

export function createApiClient(baseURL: string, accessToken?: string): Client {
  return createClient({
    baseURL,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    proxy: false,
    throwOnError: true,
  });
}

/** Returns a venue name that no other test uses, since all tests share one database. */
export function createVenueName(): string {
  return `Fern Kitchen ${crypto.randomUUID().slice(0, 4).toUpperCase()}`;
}
