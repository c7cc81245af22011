import { ApiError, type configRoutes } from '@kkachi/api';
import { sql } from 'drizzle-orm';
import { withTimeout } from 'es-toolkit';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';
import { readMinVersions } from './minVersions';

const HEALTH_TIMEOUT_MS = 5_000;

export const configHandlers = ({ db, settings }: Context): Handlers<typeof configRoutes> => ({
  'GET /config': async () => ({ ...(await readMinVersions(db)), contact: settings.CONTACT_EMAIL }),

  'GET /health': async () => {
    try {
      await withTimeout(async () => db.execute(sql`select 1`), HEALTH_TIMEOUT_MS);
    } catch {
      throw new ApiError(503, 'unavailable', 'The database does not answer');
    }
    return { status: 'ok' };
  },
});
