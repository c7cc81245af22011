import { hash, randomBytes } from 'node:crypto';

import { ApiError } from '@kkachi/api';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { sessions } from '../db/schema/accounts';

export type Session = { userId: string; sessionId: string };

const DAY_MS = 86_400_000;
// Longer than a term's break or an exchange semester, so that nobody comes back signed out.
const LIFETIME_MS = 180 * DAY_MS;

const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

/** Answers with the token. Only its hash is stored. */
export const openSession = async ({ db, now }: Context, userId: string): Promise<string> => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now().getTime() + LIFETIME_MS);
  await db.insert(sessions).values({ userId, tokenHash: hashToken(token), expiresAt });
  return token;
};

/** Makes the check of an Authorization header, which renews its session at most once a day. */
export const createAuthenticator = ({
  db,
  now,
}: Context): ((authorization: string | undefined) => Promise<Session>) => {
  const findSession = db
    .select({ userId: sessions.userId, sessionId: sessions.id, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (authorization) => {
    const token = /^bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
    const [found] = token ? await findSession.execute({ tokenHash: hashToken(token) }) : [];
    if (!found || found.expiresAt <= now())
      throw new ApiError(401, 'unauthorized', 'Sign in, and send the bearer token');

    const { expiresAt, ...session } = found;
    const renewedUntil = new Date(now().getTime() + LIFETIME_MS);
    if (renewedUntil.getTime() - expiresAt.getTime() > DAY_MS) {
      await db.update(sessions).set({ expiresAt: renewedUntil }).where(eq(sessions.id, session.sessionId));
    }
    return session;
  };
};
