import { countBy, Mutex } from 'es-toolkit';

import type { Collector } from '../collector';
import type { Chore, DueChores } from './dueWork';

/** A host or a whole site that hangs can hold only this many of a worker's seats. */
const MOST_SEATS = { host: 4, site: 12 };

type Claim = { chore: Chore; release: () => Promise<void> };

/** Each call does the most pressing chore that nobody else is doing, and answers whether there was one. */
export const createChoreRunner = (
  dueChores: DueChores,
): ((collector: Collector, onClaim?: () => Promise<void>) => Promise<boolean>) => {
  const running = new Set<Chore>();
  const claims = new Mutex();

  const full = (level: 'host' | 'site'): string[] =>
    Object.entries(countBy([...running], (chore) => chore[level]))
      .filter(([, seats]) => seats >= MOST_SEATS[level])
      .map(([name]) => name);

  const claim = async (collector: Collector): Promise<Claim | null> => {
    const chores = await dueChores(collector, { hosts: full('host'), sites: full('site') });
    const lock = chores.length > 0 && (await collector.locks.takeFirst(chores.map((chore) => chore.lock)));
    if (!lock) return null;
    const chore = chores.find((candidate) => candidate.lock === lock.name)!;
    running.add(chore);
    return { chore, release: lock.release };
  };

  return async (collector, onClaim) => {
    await claims.acquire();
    const claimed = await claim(collector).finally(() => claims.release());
    if (!claimed) return false;
    try {
      await onClaim?.();
      await claimed.chore.run(collector);
      return true;
    } finally {
      running.delete(claimed.chore);
      await claimed.release();
    }
  };
};
