import { kstDay } from '@kkachi/rules';
import { compact, pick, sortBy } from 'es-toolkit';

import type { AnnouncementRow } from '../../db/schema/announcements';
import { type SearchColumns, searchColumns } from '../../search/searchColumns';
import { type DeadlineColumns, deadlineColumns, type MoveColumns, moveColumns, NO_DEADLINE } from './deadlineColumns';
import { surePosterDeadline } from './posterDeadline';
import { readDeadline } from './readDeadline';
import { readTopics } from './readTopics';
import { repostKey } from './repostKey';

export type NoticeContent = Pick<AnnouncementRow, 'title' | 'body' | 'bodyPending' | 'postedAt' | 'posters'> & {
  boardName: string;
};

type DerivedColumns = SearchColumns & DeadlineColumns & MoveColumns & Pick<AnnouncementRow, 'topics' | 'repostKey'>;

const deadlineByRules = ({ title, body, postedAt, posters }: NoticeContent): DeadlineColumns => {
  const postedOn = kstDay(postedAt);
  const inText = readDeadline({ title, body, postedOn });
  if (inText) return deadlineColumns(inText, 'text');
  const [onPoster] = sortBy(compact(posters.map((poster) => surePosterDeadline(poster, postedOn))), ['day']);
  return onPoster ? deadlineColumns(onPoster, 'poster') : NO_DEADLINE;
};

/**
 * Every column that follows from a notice's content, to be written along with it. Given the stored row, it keeps the
 * operator's corrections and records a deadline that an edit moved.
 */
export const deriveColumns = (
  content: NoticeContent,
  change?: { stored: AnnouncementRow; at?: Date },
): DerivedColumns => {
  const stored = change?.stored;
  const deadline =
    stored?.deadlineSource === 'operator'
      ? pick(stored, ['deadlineAt', 'deadlineTimeKnown', 'deadlineEvidence', 'deadlineSource'])
      : deadlineByRules(content);
  const edited = stored && !stored.bodyPending && (stored.title !== content.title || stored.body !== content.body);
  return {
    ...searchColumns(content),
    ...deadline,
    ...moveColumns(stored, deadline.deadlineAt, edited ? change.at : undefined),
    topics: stored?.topicsCorrected ? stored.topics : readTopics(content),
    repostKey: repostKey(content, deadline.deadlineAt),
  };
};
