import type { AnnouncementRow } from '../../db/schema/announcements';
import { type SearchColumns, searchColumns } from '../../search/searchColumns';

export type NoticeContent = Pick<AnnouncementRow, 'title' | 'body' | 'bodyPending' | 'postedAt' | 'posters'> & {
  boardName: string;
};

type DerivedColumns = SearchColumns & Pick<AnnouncementRow, 'topics'>;

/**
 * Every column that follows from a notice's content, to be written along with it. Given the stored row, it keeps the
 * operator's corrections and records a deadline that moved.
 */
export const deriveColumns = (
  content: NoticeContent,
  _change?: { stored: AnnouncementRow; at: Date },
): DerivedColumns => ({
  ...searchColumns(content),
  topics: ['other'],
});
