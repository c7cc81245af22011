import { fetch, type Headers, type Response } from 'undici';

import type { Context } from '../../context';
import { later, MINUTE } from '../durations';
import { HttpError, Refused, TimedOut } from './fetchErrors';
import { createGuardedAgent } from './guardedAgent';
import { createRobotsReader } from './robots';
import { pauseSite, siteOf, takeSlot, type Urgency } from './siteSlots';

const PRODUCT = 'KkachiBot';
const MAX_REDIRECTS = 5;
const MAX_CRAWL_DELAY_SECONDS = 60;
const MAX_MEGABYTES = { page: 5, image: 30 };
const REDIRECTS = [301, 302, 303, 307, 308];

/** A probe reads no body. */
type Request = { kind: 'page' | 'image' | 'probe'; urgency: Urgency; headers?: Record<string, string> };
type Reply = { url: string; status: number; headers: Headers; bytes: Buffer };

export type Fetcher = {
  /** Follows redirects and sends no cookie. Throws unless the answer is a 2xx or a 304. */
  get: (url: string, request: Request) => Promise<Reply>;
};

/** Counts bytes after decompression, and stops reading at the cap. */
const readCapped = async ({ body, url }: Response, megabytes: number): Promise<Buffer> => {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > megabytes * 2 ** 20) throw new Refused(`${url} is larger than ${megabytes} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
};

/** Header values arrive as Latin-1, and sites do put raw Korean in this one. */
const locationOf = ({ headers }: Reply): string | undefined =>
  headers.get('location')?.replace(/[\x80-\xff]/g, (byte) => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`);

/** The collector's only way out to the web. Aborting `signal` ends every request. */
export const createFetcher = (context: Context, signal: AbortSignal): Fetcher => {
  const { fetchPolicy: policy, settings, now } = context;
  const userAgent = `${PRODUCT}/1.0 (+${settings.PUBLIC_URL}; ${settings.CONTACT_EMAIL})`;
  const agent = createGuardedAgent(policy);
  signal.addEventListener('abort', () => void agent.destroy());

  const exchange = async (url: URL, { kind, urgency, headers }: Request): Promise<Reply> => {
    await takeSlot(context, { site: siteOf(url), gapMs: policy.requestGapMs, urgency, signal });
    const timeoutMs = kind === 'image' ? policy.imageTimeoutMs : policy.pageTimeoutMs;
    const timeout = AbortSignal.timeout(timeoutMs);
    try {
      const response = await fetch(url, {
        dispatcher: agent,
        redirect: 'manual',
        signal: timeout,
        headers: { 'user-agent': userAgent, 'accept-language': 'ko', ...headers },
      });
      const reply: Reply = { url: url.href, status: response.status, headers: response.headers, bytes: Buffer.of() };
      if (response.ok && kind !== 'probe') reply.bytes = await readCapped(response, MAX_MEGABYTES[kind]);
      else await response.body?.cancel();
      return reply;
    } catch (error) {
      if (timeout.aborted) throw new TimedOut(`${url.href} took over ${timeoutMs / 1000} s`, { cause: error });
      // fetch says only "fetch failed", and keeps the reason in the cause.
      throw error instanceof TypeError && error.cause ? error.cause : error;
    }
  };

  const follow = async (address: string, request: Request, admit?: (url: URL) => Promise<void>): Promise<Reply> => {
    let url = new URL(address);
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      if (!/^https?:$/.test(url.protocol)) throw new Refused(`${url.protocol} addresses are not fetched`);
      await admit?.(url);
      const reply = await exchange(url, request);
      const { status } = reply;
      if (status < 300 || status === 304) return reply;

      const retryAfter = reply.headers.get('retry-after') ?? '';
      if (status === 429 || (status >= 400 && retryAfter)) throw await pauseSite(context, siteOf(url), retryAfter);
      const location = locationOf(reply);
      if (!REDIRECTS.includes(status) || !location) throw new HttpError(status, url.href);
      url = new URL(location, url);
    }
    throw new Refused(`${address} redirects more than ${MAX_REDIRECTS} times`);
  };

  const robotsOf = createRobotsReader(
    context,
    async (url) => (await follow(url, { kind: 'page', urgency: 'list' })).bytes,
  );

  const obeyRobots = async (url: URL, urgency: Urgency): Promise<void> => {
    const robots = await robotsOf(url.origin);
    if (robots.isAllowed(url.href, PRODUCT) === false) throw new Refused(`robots.txt disallows ${url.href}`);
    const gapMs = Math.min(robots.getCrawlDelay(PRODUCT) ?? 0, MAX_CRAWL_DELAY_SECONDS) * 1000;
    if (gapMs > 0) await takeSlot(context, { site: url.origin, gapMs, urgency, signal });
  };

  // One post can hold dozens of files from a host that hangs, and each would hold a seat for a whole time-out.
  const restingUntil = new Map<string, Date>();

  return {
    get: async (address, request) => {
      const { origin } = new URL(address);
      const until = request.kind !== 'page' && restingUntil.get(origin);
      if (until && until > now()) throw new TimedOut(`${origin} did not answer a moment ago`);
      try {
        return await follow(address, request, (url) => obeyRobots(url, request.urgency));
      } catch (error) {
        if (error instanceof TimedOut) restingUntil.set(origin, later(now(), MINUTE));
        throw error;
      }
    },
  };
};
