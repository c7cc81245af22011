import { announcementIdSchema, type Topic, TOPICS } from '@kkachi/api';
import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import type { Context } from '../../context';
import { type AnnouncementRow, announcements } from '../../db/schema/announcements';
import { changeAnnouncements } from '../../feed/changeAnnouncements';
import { type DeadlineColumns, deadlineColumns, moveColumns, NO_DEADLINE } from './deadlineColumns';
import { parseTypedDate } from './parseTypedDate';
import { rederive, selectNotices } from './rederive';

export type TypedCorrection = { deadline?: string; topics?: string };
type Correction = Partial<DeadlineColumns & Pick<AnnouncementRow, 'topics' | 'topicsCorrected'>>;

const BY_RULES = 'rules';

const deadlineCorrection = (typed: string): Correction => {
  const word = typed.trim().toLowerCase();
  if (word === BY_RULES) return { deadlineSource: null };
  if (word === 'none') return { ...NO_DEADLINE, deadlineSource: 'operator' };
  return deadlineColumns(parseTypedDate(typed), 'operator');
};

const topicsCorrection = (typed: string): Correction => {
  const words = typed
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
  if (words.join() === BY_RULES) return { topicsCorrected: false };
  const topics: Topic[] = TOPICS.filter((topic) => words.includes(topic));
  const [unknown] = difference(words, topics);
  if (unknown || topics.length === 0)
    throw new Error(`"${unknown ?? typed}" is no topic. Choose from ${TOPICS.join(', ')}.`);
  if (topics.length > 1 && topics.includes('other')) throw new Error('The topic "other" stands only alone.');
  return { topics, topicsCorrected: true };
};

export const parseCorrection = ({ deadline, topics }: TypedCorrection): Correction => {
  if (deadline === undefined && topics === undefined) throw new Error('Give --deadline, --topics or both.');
  return {
    ...(deadline !== undefined && deadlineCorrection(deadline)),
    ...(topics !== undefined && topicsCorrection(topics)),
  };
};

export const correctNotice = ({ db, now }: Context, id: string, correction: Correction): Promise<AnnouncementRow> =>
  changeAnnouncements(db, async (tx) => {
    const isThisOne = eq(announcements.id, Number(id));
    const [stored] = announcementIdSchema.safeParse(id).success ? await selectNotices(tx, isThisOne) : [];
    if (!stored) throw new Error(`No announcement has the id "${id}".`);

    const derived = rederive({ ...stored, ...correction });
    const [row] = await tx
      .update(announcements)
      .set({ ...correction, ...derived, ...moveColumns(stored, derived.deadlineAt, now()) })
      .where(isThisOne)
      .returning();
    return row!;
  });
