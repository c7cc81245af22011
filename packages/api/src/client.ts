import { contract, type Method, type ReplyOf, type RequestOf, resolveRoute, type RouteKey } from './contract';
import { ApiError, errorReplySchema } from './errors';

export type HttpRequest = { method: Method; path: string; headers: Record<string, string>; body?: string };

/** Sends one request to the API's address. `path` holds the query string too. */
export type Transport = (request: HttpRequest) => Promise<{ status: number; text: string }>;

export type ApiClient = <Key extends RouteKey>(
  key: Key,
  ...request: object extends RequestOf<Key> ? [RequestOf<Key>?] : [RequestOf<Key>]
) => Promise<ReplyOf<Key>>;

type AnyRequest = { params?: Record<string, string>; query?: Record<string, unknown>; body?: unknown };

const queryString = (query: Record<string, unknown>): string => {
  const pairs = Object.entries(query)
    .map(([name, value]) => [name, encodeURIComponent(String(value ?? ''))])
    .filter(([, value]) => value !== '');
  return pairs.length > 0 ? `?${pairs.map((pair) => pair.join('=')).join('&')}` : '';
};

// A proxy or a Wi-Fi login page can answer in the server's place, with HTML.
const readJson = (text: string): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

export const createApiClient =
  (transport: Transport, token?: string): ApiClient =>
  async (key, ...[request]) => {
    const { params = {}, query = {}, body } = (request ?? {}) as AnyRequest;
    const { method, path } = resolveRoute(key, (name) => encodeURIComponent(params[name] ?? ''));
    const { status, text } = await transport({
      method,
      path: path + queryString(query),
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });

    const { reply } = contract[key];
    if (!reply && status === 204) return undefined as ReplyOf<typeof key>;
    const json = readJson(text);
    const parsed = status === 200 ? reply?.safeParse(json) : undefined;
    if (parsed?.success) return parsed.data as ReplyOf<typeof key>;

    const refusal = errorReplySchema.safeParse(json).data?.error;
    if (refusal) throw new ApiError(status, refusal.code, refusal.message);
    throw new ApiError(status, 'unexpected_reply', `${key} answered ${status}. ${parsed?.error.message ?? ''}`.trim());
  };
