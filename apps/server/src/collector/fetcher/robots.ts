import { eq } from 'drizzle-orm';
import robotsParser from 'robots-parser';

import type { Context } from '../../context';
import { robotsFiles } from '../../db/schema/collector';
import { DAY, HOUR, later } from '../durations';
import { isDeclined } from './fetchErrors';

type Robots = ReturnType<typeof robotsParser>;

/**
 * Each origin's robots.txt, fetched once a day for all workers. As in RFC 9309, a 4xx allows everything, and an
 * outage allows nothing unless an earlier copy is at hand.
 */
export const createRobotsReader = (
  { db, now }: Context,
  download: (url: string) => Promise<Buffer>,
): ((origin: string) => Promise<Robots>) => {
  const loadRules = async (origin: string): Promise<string> => {
    const [stored] = await db.select().from(robotsFiles).where(eq(robotsFiles.origin, origin));
    if (stored && later(stored.fetchedAt, DAY) > now()) return stored.rules;
    let rules = '';
    try {
      rules = new TextDecoder().decode(await download(`${origin}/robots.txt`)).replaceAll('\0', '');
    } catch (error) {
      if (!isDeclined(error)) {
        if (stored) return stored.rules;
        throw error;
      }
    }
    const file = { origin, rules, fetchedAt: now() };
    await db.insert(robotsFiles).values(file).onConflictDoUpdate({ target: robotsFiles.origin, set: file });
    return rules;
  };

  const recent = new Map<string, Promise<Robots>>();
  let forgetAt = now();
  return (origin) => {
    if (now() >= forgetAt) {
      recent.clear();
      forgetAt = later(now(), HOUR);
    }
    let robots = recent.get(origin);
    if (!robots) {
      robots = loadRules(origin).then((rules) => robotsParser(`${origin}/robots.txt`, rules));
      recent.set(origin, robots);
      robots.catch(() => recent.delete(origin));
    }
    return robots;
  };
};
