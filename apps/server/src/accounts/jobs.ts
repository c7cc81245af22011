import { lte } from 'drizzle-orm';

import { sessions } from '../db/schema/accounts';
import type { FeatureJobs } from '../jobs/queue';

export const accountJobs: FeatureJobs = async ({ db, now }) => [
  {
    concurrency: 1,
    // A session's device goes with it, so a phone that was wiped stops collecting alerts.
    tasks: { pruneSessions: async () => void (await db.delete(sessions).where(lte(sessions.expiresAt, now()))) },
    schedule: [{ task: 'pruneSessions', match: '40 18 * * *' }],
  },
];
