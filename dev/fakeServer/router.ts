import { Refusal } from './refusal';
import type { FakeState, FakeUser } from './state';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of a generated `…Data` type. */
export interface Operation {
  url: string;
  path?: unknown;
  body?: unknown;
}

export interface FakeRequest<Data extends Operation> {
  path: NonNullable<Data['path']>;
  query: URLSearchParams;
  /** The parsed body of a JSON request. */
  body: NonNullable<Data['body']>;
  /** Throws a 401 refusal when the request has no valid token. */
  requireUser(): FakeUser;
}

/** Returns the JSON body. Returning nothing answers 204. */
export type Handler<Data extends Operation, Body> = (
  request: FakeRequest<Data>,
) => Body | Promise<Body>;

interface Route {
  method: Method;
  pattern: RegExp;
  handler: Handler<Operation, unknown>;
}

export class FakeRouter {
  private readonly routes: Route[] = [];

  /** Adds a route, which takes precedence over earlier ones. Returns the function that removes it. */
  addRoute<Data extends Operation = Operation, Body = unknown>(
    method: Method,
    url: Data['url'],
    handler: Handler<Data, Body>,
  ): () => void {
    const pattern = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const route: Route = { method, pattern, handler: handler as Handler<Operation, unknown> };
    this.routes.unshift(route);
    return () => void this.routes.splice(this.routes.indexOf(route), 1);
  }

  findRoute(
    method: string,
    pathname: string,
  ): { handler: Route['handler']; path: Record<string, string> } {
    for (const route of this.routes) {
      const match = route.method === method && route.pattern.exec(pathname);
      if (match) return { handler: route.handler, path: { ...match.groups } };
    }
    throw new Refusal(404, {
      code: 'not_found',
      message: `No fake route for ${method} ${pathname}`,
    });
  }
}

export interface HandlerContext {
  router: FakeRouter;
  state: FakeState;
}
