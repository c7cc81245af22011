import type { ParsedRequest } from '@kkachi/api';
import { and, eq, ne, or } from 'drizzle-orm';

import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { deviceTokens } from '../db/schema/alerts';

/** Under a new session an installation becomes a new device, whose outbox is empty. */
export const registerDevice = async (
  { db, now }: Context,
  { userId, sessionId }: Session,
  { token, platform }: ParsedRequest<'PUT /device'>['body'],
): Promise<void> => {
  await db
    .delete(deviceTokens)
    .where(
      or(
        and(eq(deviceTokens.token, token), ne(deviceTokens.sessionId, sessionId)),
        and(ne(deviceTokens.token, token), eq(deviceTokens.sessionId, sessionId)),
      ),
    );
  const updatedFields = { platform, lastSeen: now() };
  await db
    .insert(deviceTokens)
    .values({ userId, sessionId, token, registeredAt: now(), ...updatedFields })
    .onConflictDoNothing();
  await db.update(deviceTokens).set(updatedFields).where(eq(deviceTokens.sessionId, sessionId));
};
