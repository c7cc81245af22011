import {
  type accountRoutes,
  ApiError,
  LEAD_DAYS,
  type Provider,
  type ProviderCredential,
  type RawReplyOf,
} from '@kkachi/api';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { sessions, users } from '../db/schema/accounts';
import { hintUsers } from '../events/publish';
import type { Handlers } from '../http/handlers';
import { createProviders } from './providers/createProviders';
import { RefusedCredential } from './providers/identityProvider';
import { openSession } from './sessions';

const presentUser = (row: typeof users.$inferSelect | undefined): RawReplyOf<'GET /me'> => {
  if (!row) throw new ApiError(401, 'unauthorized', 'The account was deleted');
  const { authSubject, createdAt, ...user } = row;
  return { ...user, createdAt: createdAt.toISOString() };
};

export const accountHandlers = (context: Context): Handlers<typeof accountRoutes> => {
  const { db, now, logger } = context;
  const providers = createProviders(context);

  const verify = async (provider: Provider, credential: ProviderCredential): Promise<string> => {
    if (!providers[provider]) throw new ApiError(503, 'provider_not_set_up', `This server has no keys for ${provider}`);
    try {
      return await providers[provider].verify(credential);
    } catch (error) {
      if (error instanceof RefusedCredential)
        throw new ApiError(401, 'invalid_credential', `${provider}: ${error.message}`);
      logger.warn({ provider, err: error }, 'a provider could not check a sign-in');
      throw new ApiError(503, 'provider_unavailable', `${provider} is unavailable. Try again shortly`);
    }
  };

  return {
    'POST /auth/{provider}': async ({ params: { provider }, body }) => {
      const authSubject = await verify(provider, body);
      const [row] = await db
        .insert(users)
        .values({ provider, authSubject, createdAt: now() })
        .onConflictDoUpdate({ target: [users.provider, users.authSubject], set: { authSubject } })
        // xmax is 0 on a row that this statement inserted.
        .returning({ ...getTableColumns(users), isNew: sql<boolean>`xmax = 0` });
      const { isNew, ...user } = row!;
      return { token: await openSession(context, user.id), user: presentUser(user), isNew };
    },

    'POST /auth/logout': ({ userId, sessionId }) =>
      db.transaction(async (tx) => {
        await tx.delete(sessions).where(eq(sessions.id, sessionId));
        await hintUsers(tx, [userId], 'sessions');
      }),

    'GET /me': async ({ userId }) => presentUser((await db.select().from(users).where(eq(users.id, userId)))[0]),

    'PUT /me/settings': ({ userId, body: { alertLeadDays, ...settings } }) =>
      db.transaction(async (tx) => {
        const leadDays = alertLeadDays ? LEAD_DAYS.filter((day) => alertLeadDays.includes(day)) : users.alertLeadDays;
        const [user] = await tx
          .update(users)
          .set({ ...settings, alertLeadDays: leadDays })
          .where(eq(users.id, userId))
          .returning();
        await hintUsers(tx, [userId], 'settings');
        await hintUsers(tx, [userId], 'alerts');
        return presentUser(user);
      }),

    'DELETE /me': async ({ userId, body }) => {
      const [deleted] = await db.transaction(async (tx) => {
        await hintUsers(tx, [userId], 'sessions');
        // Every table that holds a student's data cascades from this row.
        return tx.delete(users).where(eq(users.id, userId)).returning();
      });
      if (!deleted) return;
      const { provider, authSubject } = deleted;
      // Not awaited: a provider that is slow or refuses has no say in a deletion.
      providers[provider]
        ?.unlink?.(authSubject, body.credential)
        .catch((error: unknown) => logger.warn({ provider, err: error }, 'could not unlink a deleted account'));
    },
  };
};
