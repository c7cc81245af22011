import type { Topic } from '@kkachi/api';
import { type SQL, sql } from 'drizzle-orm';

import { announcements } from '../db/schema/announcements';
import { argument } from '../db/statement';
import { matchesTerms } from './matchesTerms';

/** The values of the placeholders below. An empty list asks for no narrowing. */
export type Filter = { terms: string[]; topics: Topic[] };

const terms = argument('terms', 'text[]');
const topics = argument('topics', 'text[]');

export const hasAllTerms: SQL = matchesTerms(announcements.searchText, terms);
export const hasAnyTopic: SQL = sql`${announcements.topics} && ${topics}`;

/** Tests one row, with no help from an index. */
export const passesFilter: SQL = sql`(${topics} = '{}' or ${hasAnyTopic}) and (${terms} = '{}' or ${hasAllTerms})`;
