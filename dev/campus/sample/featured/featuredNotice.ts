import type { Picture } from '../../drawing/picture';
import type { NoticeDates } from '../noticeDates';

/** What the returning test login has done with a notice. */
export type StudentActivity = { saved?: boolean; applied?: boolean; memo?: string };

/** A notice that is written in full, without a template, to demonstrate one feature of the app. */
export type FeaturedNotice = {
  /** More than one id makes it a repost. */
  boardIds: string[];
  /** Days before the first run. */
  ageInDays: number;
  title: string | ((dates: NoticeDates) => string);
  /** Returns blocks of HTML. */
  renderBody?: (dates: NoticeDates) => string[];
  /** A null entry is an image whose URL returns 404. */
  posters?: (((dates: NoticeDates) => Picture) | null)[];
  /** Maps each attachment's file name to its asset name. */
  files?: Record<string, string>;
  pinned?: boolean;
  activity?: StudentActivity;
};
