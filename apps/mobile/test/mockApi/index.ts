import { ApiError, contract, parseRequest, type Provider, resolveRoute, type RouteKey, routeKeys } from '@kkachi/api';
import { http, HttpResponse, type HttpResponseResolver } from 'msw';
import { setupServer } from 'msw/node';

import { createAccountHandlers } from './accountHandlers';
import { createAlertHandlers } from './alertHandlers';
import { createDatabase, type Database } from './database';
import { createFeedHandlers } from './feedHandlers';
import { createMemoHandlers } from './memoHandlers';
import { createSavedHandlers } from './savedHandlers';

/** The value of the app's API address setting that selects the mock. */
const MOCK_API_URL = 'https://api.kkachi.test';

const createErrorResponse = ({ status, code, message }: ApiError) =>
  HttpResponse.json({ error: { code, message } }, { status });

/** Authenticates, then validates the request and the reply with the contract's schemas. */
const createResolver =
  (database: Database, key: RouteKey, handleRequest): HttpResponseResolver =>
  async ({ request, params }) => {
    const route = contract[key];
    try {
      const token = request.headers.get('authorization')?.replace('Bearer ', '') ?? '';
      const account = database.sessions.get(token);
      if (!account && !route.public) throw new ApiError(401, 'unauthorized', 'The bearer token has no session');

      const query = Object.fromEntries(new URL(request.url).searchParams);
      const body = await request.json().catch(() => undefined);
      const reply = handleRequest({ ...parseRequest(key, { params, query, body }), account, token });
      return route.reply ? HttpResponse.json(route.reply.parse(reply)) : new HttpResponse(null, { status: 204 });
    } catch (error) {
      if (error instanceof ApiError) return createErrorResponse(error);
      throw error;
    }
  };

/** Serves every JSON route of the contract from memory. There is no event stream: the app works without hints. */
export const startMockApi = (apiUrl = MOCK_API_URL) => {
  const database = createDatabase();
  const handlers = {
    ...createAccountHandlers(database),
    ...createFeedHandlers(database),
    ...createSavedHandlers(database),
    ...createMemoHandlers(database),
    ...createAlertHandlers(database),
  };
  const unhandledKeys = routeKeys.filter((key) => !handlers[key]);
  if (unhandledKeys.length > 0) throw new Error(`The mock API has no handler for ${unhandledKeys.join(', ')}`);

  const createRoute = (key: RouteKey, resolver: HttpResponseResolver) => {
    const { method, path } = resolveRoute(key, (name) => `:${name}`);
    return http[method.toLowerCase()](apiUrl + path, resolver);
  };

  const server = setupServer(
    ...routeKeys.map((key) => createRoute(key, createResolver(database, key, handlers[key]))),
    http.all(`${apiUrl}/*`, () => createErrorResponse(new ApiError(404, 'not_found', 'There is no such route'))),
  );
  server.listen({ onUnhandledRequest: 'error' });

  return {
    apiUrl,
    addBoard: database.addBoard,
    addAnnouncement: database.addAnnouncement,
    setMinVersions: ({ ios = '0.0.0', android = '0.0.0' }) =>
      void Object.assign(database.config, { minVersionIos: ios, minVersionAndroid: android }),
    /** Returns what `provider`'s library would, once `name` had signed in there. */
    issueCredential: (provider: Provider, name: string) => {
      const token = `${provider}.${encodeURIComponent(name)}`;
      if (!database.accounts.has(token)) database.accounts.set(token, null);
      return { token };
    },
    revokeSessions: () => database.sessions.clear(),
    /** Makes a route respond with `status` until `restoreRoutes` is called. */
    failRoute: (key: RouteKey, status = 500) =>
      server.use(
        createRoute(key, () => createErrorResponse(new ApiError(status, 'injected', `${key} was set to fail`))),
      ),
    /** Keeps a route's requests pending until the returned function is called. */
    pauseRoute: (key: RouteKey) => {
      let resumeRoute!: () => void;
      const resumed = new Promise<void>((resolve) => (resumeRoute = resolve));
      server.use(createRoute(key, () => resumed));
      return resumeRoute;
    },
    restoreRoutes: () => server.resetHandlers(),
    stop: () => server.close(),
  };
};

export type MockApi = ReturnType<typeof startMockApi>;
