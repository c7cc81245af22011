import { foldForSearch } from '@kkachi/rules';

import type { AnnouncementRow } from '../db/schema/announcements';
import { gramsOfText } from './grams';

export type SearchColumns = Pick<AnnouncementRow, 'searchText' | 'searchGrams'>;

export const searchColumns = ({
  title,
  body,
  posters,
}: Pick<AnnouncementRow, 'title' | 'body' | 'posters'>): SearchColumns => {
  // No term holds a space, so none matches across two parts.
  const searchText = [title, body, ...posters.map((poster) => poster.text ?? '')].map(foldForSearch).join(' ');
  return { searchText, searchGrams: gramsOfText(searchText) };
};
