import { setTimeout as sleep } from 'node:timers/promises';

import { eq, sql } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import { getDomain } from 'tldts';

import type { Context } from '../../context';
import { sites } from '../../db/schema/collector';
import { DAY, later, MINUTE } from '../durations';
import { SitePaused } from './fetchErrors';

/** How many booked slots a request may queue behind. Backlog takes only a slot that nothing else wants. */
const QUEUE_DEPTH = { list: 1000, news: 2, backlog: 0 };
export type Urgency = keyof typeof QUEUE_DEPTH;

const DEFAULT_PAUSE = 5 * MINUTE;

/** All hosts under one registered domain are one site. */
export const siteOf = (url: URL): string => getDomain(url.hostname) ?? url.host;

type SlotRequest = { site: string; gapMs: number; urgency: Urgency; signal: AbortSignal };

/** Waits for this request's turn. Slots go by the database's clock, the only one that all workers share. */
export const takeSlot = async ({ db, now }: Context, { site, gapMs, urgency, signal }: SlotRequest): Promise<void> => {
  const gaps = (count: number) => sql`make_interval(secs => ${(count * gapMs) / 1000})`;
  const state = {
    pausedUntil: sites.pausedUntil,
    bookedMs: sql`extract(epoch from ${sites.nextSlotAt} - clock_timestamp()) * 1000`.mapWith(Number),
  };
  const bookedMsOf = (row: { pausedUntil: Date | null; bookedMs: number }): number => {
    if (row.pausedUntil && row.pausedUntil > now()) throw new SitePaused(site, row.pausedUntil);
    return row.bookedMs;
  };
  const look = async (): Promise<number> =>
    bookedMsOf((await db.select(state).from(sites).where(eq(sites.name, site)))[0]!);

  for (;;) {
    const [booked] = await db
      .insert(sites)
      .values({ name: site, nextSlotAt: sql`clock_timestamp() + ${gaps(1)}` })
      .onConflictDoUpdate({
        target: sites.name,
        set: { nextSlotAt: sql`greatest(${sites.nextSlotAt}, clock_timestamp()) + ${gaps(1)}` },
        setWhere: sql`${sites.nextSlotAt} <= clock_timestamp() + ${gaps(QUEUE_DEPTH[urgency])}`,
      })
      .returning(state);
    if (booked) {
      const waitMs = bookedMsOf(booked) - gapMs;
      // A pause may begin during the wait.
      if (waitMs >= 1) await sleep(waitMs, undefined, { signal }).then(look);
      return;
    }
    await sleep(Math.max(1, (await look()) - QUEUE_DEPTH[urgency] * gapMs), undefined, { signal });
  }
};

/** Stops every worker's requests to a site for as long as its Retry-After asks, which is seconds or a date. */
export const pauseSite = async ({ db, now }: Context, site: string, retryAfter: string): Promise<SitePaused> => {
  const asked = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now().getTime();
  const until = later(now(), Number.isNaN(asked) ? DEFAULT_PAUSE : clamp(asked, 1000, DAY));
  await db
    .update(sites)
    .set({ pausedUntil: sql`greatest(${sites.pausedUntil}, ${until.toISOString()})` })
    .where(eq(sites.name, site));
  return new SitePaused(site, until);
};
