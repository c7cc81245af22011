import type { z } from 'zod';

import { ApiError } from './errors';
import type { Route } from './primitives';
import { accountRoutes } from './routes/accounts';
import { alertRoutes } from './routes/alerts';
import { announcementRoutes } from './routes/announcements';
import { boardRoutes } from './routes/boards';
import { configRoutes } from './routes/config';
import { memoRoutes } from './routes/memos';
import { readRoutes } from './routes/reads';
import { savedRoutes } from './routes/saved';

const routes = {
  ...configRoutes,
  ...accountRoutes,
  ...boardRoutes,
  ...announcementRoutes,
  ...readRoutes,
  ...savedRoutes,
  ...memoRoutes,
  ...alertRoutes,
};
type Routes = typeof routes;

export type RouteKey = keyof Routes;
export const contract: Record<RouteKey, Route> = routes;
export const routeKeys = Object.keys(routes) as RouteKey[];

const REQUEST_PARTS = ['params', 'query', 'body'] as const;
type RequestPart = (typeof REQUEST_PARTS)[number];

/** A request as a handler receives it: checked, with its defaults filled in. */
export type ParsedRequest<Key extends RouteKey> = {
  [Part in RequestPart & keyof Routes[Key]]: z.output<Routes[Key][Part]>;
};

/** A request as a caller writes it. */
export type RequestOf<Key extends RouteKey> = {
  [Part in ('params' | 'body') & keyof Routes[Key]]: z.input<Routes[Key][Part]>;
} & { [Part in 'query' & keyof Routes[Key]]?: Partial<z.output<Routes[Key][Part]>> };

export type ReplyOf<Key extends RouteKey> = Routes[Key] extends { reply: infer Reply } ? z.output<Reply> : void;

/** A reply as a handler writes it, before ids are branded. */
export type RawReplyOf<Key extends RouteKey> = Routes[Key] extends { reply: infer Reply } ? z.input<Reply> : void;

export type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** Splits a key into its method and path, with each `{name}` replaced by `fill(name)`. */
export const resolveRoute = (key: RouteKey, fill: (name: string) => string): { method: Method; path: string } => {
  const [method, template] = key.split(' ') as [Method, string];
  return { method, path: template.replace(/\{(\w+)\}/g, (_, name: string) => fill(name)) };
};

/** Checks a request against its route, or throws a 400 that names the field and the cause. */
export const parseRequest = <Key extends RouteKey>(
  key: Key,
  request: Partial<Record<RequestPart, unknown>>,
): ParsedRequest<Key> => {
  const parsed: Partial<Record<RequestPart, unknown>> = {};
  for (const part of REQUEST_PARTS) {
    const result = contract[key][part]?.safeParse(request[part]);
    if (result?.error) {
      const causes = result.error.issues
        .slice(0, 5)
        .map(({ path, message }) => `${[part, ...path].join('.')}: ${message}`);
      throw new ApiError(400, 'invalid_request', causes.join('; '));
    }
    if (result) parsed[part] = result.data;
  }
  return parsed as ParsedRequest<Key>;
};
