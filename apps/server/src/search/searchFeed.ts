import { and, type SQL, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';

import type { Context } from '../context';
import { announcements, PERIOD_LENGTHS, periodNumber, periodsOf } from '../db/schema/announcements';
import { argument } from '../db/statement';
import type { ApiAnnouncement } from '../feed/announcementContent';
import { prepareAnnouncementList } from '../feed/announcementList';
import {
  boardsInScope,
  cursorTime,
  feedKey,
  type FeedRequest,
  newestFirst,
  onePage,
  pastCursor,
  spansEveryBoard,
} from '../feed/feedOrder';
import { readPosition } from '../feed/position';
import { type Filter, hasAllTerms, hasAnyTopic } from './filter';
import { gramsOfTerm } from './grams';

type Search = (request: FeedRequest & Filter) => Promise<ApiAnnouncement[]>;

/** Which conditions a statement has. */
type Shape = Record<'terms' | 'topics' | 'boards' | 'recent', boolean>;

const newestTime = sql`(select max(${announcements.postedAt}) from ${announcements} where ${announcements.postedAt} <= ${cursorTime})`;

// Two periods, because the newest may have only just begun.
const latestPeriods = sql`(select array[latest, latest - 1] from (select ${periodNumber(newestTime, argument('days', 'int'))} latest offset 0) period)`;

// Each `offset 0` keeps the planner to this order: ask the index, sort, and read texts only until the page is full.
const selectIds = (shape: Shape): SQL => {
  const indexed = and(
    sql`${announcements.searchGrams} @> ${argument('grams', 'int[]')}`.if(shape.terms),
    hasAnyTopic.if(shape.topics),
    sql`array[${announcements.boardId}] && array(${boardsInScope})`.if(shape.boards),
    sql`${periodsOf(announcements.postedAt)} && ${latestPeriods}`.if(shape.recent),
  );
  return sql`
    select id from (
      select * from (
        select ${feedKey}, ${announcements.hidden} from ${announcements} where ${indexed} offset 0) ${announcements}
      where not hidden and ${pastCursor} ${newestFirst} offset 0) candidate
    ${sql`where exists (select from ${announcements} where ${announcements.id} = candidate.id and ${hasAllTerms} offset 0)`.if(shape.terms)}
    ${newestFirst} ${onePage}`;
};

const nameOf = (shape: Shape): string => `search_${Object.values(shape).map(Number).join('')}`;

/**
 * The feed narrowed by terms or topics. The index finds matches in no order, and a common word has a great many, so it
 * is asked about the last days first, and then as far back as the rate of hits suggests.
 */
export const createSearch = (context: Context): Search => {
  const listOf = memoize((shape: Shape) => prepareAnnouncementList(context, nameOf(shape), selectIds(shape)), {
    getCacheKey: nameOf,
  });

  return async (request) => {
    const { terms, topics, count } = request;
    const shape = { terms: terms.length > 0, topics: topics.length > 0, boards: !spansEveryBoard(request) };
    const grams = terms.flatMap(gramsOfTerm);
    const found: ApiAnnouncement[] = [];

    let days: number | undefined = PERIOD_LENGTHS[0];
    for (;;) {
      const last = found.at(-1);
      const rest = { ...request, ...(last && readPosition(last.sortKey)), count: count - found.length };
      found.push(...(await listOf({ ...shape, recent: days !== undefined })({ ...rest, grams, days })));
      if (days === undefined || found.length === count) return found;

      const daysNeeded: number = (days * count) / Math.max(found.length, 0.5);
      days = PERIOD_LENGTHS.find((length) => length >= daysNeeded);
    }
  };
};
