import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Whether an announcement's `searchText` holds all of `terms`, a text[] made by `searchTerms`. No terms match nothing. */
export const matchesTerms = (searchText: SQLWrapper, terms: SQLWrapper): SQL<boolean> =>
  sql`((select bool_and(strpos(${searchText}, term) > 0) from unnest(${terms}::text[]) term) is true)`;
