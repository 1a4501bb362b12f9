import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { ErrorBody } from '@/lib/api/generated';

import { registerAccountHandlers } from './handlers/account';
import { registerArticlesHandlers } from './handlers/articles';
import { registerAuthHandlers } from './handlers/auth';
import { registerDiscoveryHandlers } from './handlers/discovery';
import { registerFavouritesHandlers } from './handlers/favourites';
import { registerGeocodingHandlers } from './handlers/geocoding';
import { registerLoyaltyHandlers } from './handlers/loyalty';
import { registerMenusHandlers } from './handlers/menus';
import { registerPhotosHandlers } from './handlers/photos';
import { registerReportsHandlers } from './handlers/reports';
import { registerSocialHandlers } from './handlers/social';
import { registerVenueManagementHandlers } from './handlers/venueManagement';
import { registerVerificationHandlers } from './handlers/verification';
import { Refusal } from './refusal';
import { FakeRouter, type Method } from './router';
import { FakeState, type FakeUser } from './state';

export interface ReceivedRequest {
  method: string;
  pathname: string;
  query: URLSearchParams;
  body: unknown;
}

/** An in-memory implementation of the API's main calls, served over HTTP on a free loopback port. */
export class FakeServer {
  readonly state = new FakeState();
  readonly router = new FakeRouter();

  readonly account = registerAccountHandlers(this);
  readonly articles = registerArticlesHandlers(this);
  readonly auth = registerAuthHandlers(this);
  readonly discovery = registerDiscoveryHandlers(this);
  readonly favourites = registerFavouritesHandlers(this);
  readonly geocoding = registerGeocodingHandlers(this);
  readonly loyalty = registerLoyaltyHandlers(this);
  readonly menus = registerMenusHandlers(this);
  readonly photos = registerPhotosHandlers(this);
  readonly reports = registerReportsHandlers(this);
  readonly social = registerSocialHandlers(this);
  readonly venueManagement = registerVenueManagementHandlers(this);
  readonly verification = registerVerificationHandlers(this);

  /** While false, the server closes each connection without handling its request. */
  isReachable = true;

  private readonly requests: ReceivedRequest[] = [];
  private readonly httpServer = createServer(
    (request, response) => void this.handleRequest(request, response),
  );

  get url(): string {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async start(): Promise<void> {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop(): Promise<void> {
    this.httpServer.close().closeAllConnections();
    await once(this.httpServer, 'close');
  }

  /** Returns the handled requests whose path starts with `pathPrefix`. */
  getRequests(method: Method, pathPrefix: string): ReceivedRequest[] {
    return this.requests.filter(
      (request) => request.method === method && request.pathname.startsWith(pathPrefix),
    );
  }

  /** Refuses each request to `url`, such as `/v1/venues/{venueId}`, until the result is called. */
  refuseRequests(method: Method, url: string, status: number, body: ErrorBody): () => void {
    return this.router.addRoute(method, url, () => {
      throw new Refusal(status, body);
    });
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!this.isReachable) {
      request.socket.destroy();
      return;
    }
    const sendJson = (status: number, body: unknown) =>
      response
        .writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' })
        .end(JSON.stringify(body));
    try {
      const body = await this.runHandler(request);
      sendJson(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof Refusal) sendJson(error.status, error.body);
      else sendJson(500, { code: 'internal_error', message: String(error) });
    }
  }

  private async runHandler(request: IncomingMessage): Promise<unknown> {
    const { method = 'GET', headers } = request;
    const { pathname, searchParams: query } = new URL(request.url ?? '/', 'http://localhost');
    const bodyText = await text(request);
    const body =
      bodyText && headers['content-type']?.includes('json') ? JSON.parse(bodyText) : bodyText;
    this.requests.push({ method, pathname, query, body });

    const { handler, path } = this.router.findRoute(method, pathname);
    return handler({
      path,
      query,
      body,
      requireUser: () => this.authenticateUser(headers.authorization),
    });
  }

  private authenticateUser(authorization: string | undefined): FakeUser {
    const user = [...this.state.users.values()].find(
      ({ accessToken }) => authorization === `Bearer ${accessToken}`,
    );
    if (!user) throw new Refusal(401, { code: 'unauthenticated', message: 'Sign in to continue.' });
    return user;
  }
}
