import { ApiError, type Keyword, keywordTerms, MAX_KEYWORDS, type RawReplyOf } from '@kkachi/api';
import { and, eq } from 'drizzle-orm';

import { lockUser } from '../accounts/lockUser';
import type { Context } from '../context';
import { boardBells, keywords } from '../db/schema/alerts';
import { subscriptions } from '../db/schema/boards';

const keywordFields = { id: keywords.id, text: keywords.text, scope: keywords.scope };

export const listWatches = async ({ db }: Context, userId: string): Promise<RawReplyOf<'GET /watches'>> => {
  const [bells, chosen] = await Promise.all([
    db.select().from(boardBells).where(eq(boardBells.userId, userId)).orderBy(boardBells.boardId),
    db
      .select(keywordFields)
      .from(keywords)
      .where(eq(keywords.userId, userId))
      .orderBy(keywords.createdAt, keywords.text),
  ]);
  return { bells: bells.map((bell) => bell.boardId), keywords: chosen };
};

export const turnBellOn = ({ db, now }: Context, userId: string, boardId: string): Promise<void> =>
  db.transaction(async (tx) => {
    const [followed] = await tx
      .select({ id: subscriptions.id })
      .from(subscriptions)
      .where(and(eq(subscriptions.userId, userId), eq(subscriptions.boardId, boardId)))
      .for('key share');
    if (!followed) throw new ApiError(409, 'not_followed', `Follow the board "${boardId}" before turning its bell on`);
    await tx.insert(boardBells).values({ userId, boardId, createdAt: now() }).onConflictDoNothing();
  });

export const putKeyword = ({ db, now }: Context, userId: string, choice: Omit<Keyword, 'id'>): Promise<Keyword> =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const [keyword] = await tx
      .insert(keywords)
      .values({ userId, terms: keywordTerms(choice.text), createdAt: now(), ...choice })
      .onConflictDoUpdate({ target: [keywords.userId, keywords.terms], set: choice })
      .returning(keywordFields);
    if ((await tx.$count(keywords, eq(keywords.userId, userId))) > MAX_KEYWORDS) {
      throw new ApiError(
        409,
        'too_many_keywords',
        `An account holds ${MAX_KEYWORDS} keywords at most. Remove one first`,
      );
    }
    return keyword!;
  });
