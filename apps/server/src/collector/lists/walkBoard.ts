import { minBy, sortBy } from 'es-toolkit';

import type { BoardCheck, Marker } from '../../db/schema/collector';
import type { Collector } from '../collector';
import { createEngine } from '../engines/createEngine';
import type { ListedPost } from '../engines/engine';
import { describeError, isNotFound } from '../fetcher/fetchErrors';
import { type FetchedPage, fetchPage } from '../fetcher/fetchPage';
import { fingerprint } from '../fingerprint';
import { hasOrdinaryRow } from './placement';

const MAX_PAGES = 500;

type Start = Pick<BoardCheck, 'entry' | 'marker' | 'horizon' | 'error'>;

// With its date, since a board can lift an old post to the top under a new one.
const markOf = ({ sourceId, postedOn }: ListedPost): string => `${sourceId} ${postedOn}`;

/**
 * Pages through a board, from its top down to where the last whole walk began, and hands over each page's posts.
 * Answers with the next walk's marker, or null when the board is as it was.
 */
export const walkBoard = async (
  collector: Collector,
  { entry, marker, horizon, error: lastError }: Start,
  take: (posts: ListedPost[]) => Promise<void>,
): Promise<Marker | null> => {
  const engine = createEngine(entry);
  const seen = new Set<string>();
  const pinned = new Set<string>();
  const next: Marker = { rows: [], oldestOn: horizon };
  let page: FetchedPage | null = null;

  for (let number = 1; number <= MAX_PAGES; number++) {
    const first = number === 1;
    const url = engine.listUrl(number, page ?? undefined);
    if (url === null) return next;
    try {
      page = await fetchPage(collector, url, {
        urgency: first || marker ? 'list' : 'news',
        validators: first ? marker?.firstPage?.validators : undefined,
      });
    } catch (error) {
      // Some boards answer 404 past their last page. Where more was expected, believe it only the second time.
      if (!first && isNotFound(error) && (!marker || describeError(error) === lastError)) return next;
      throw error;
    }
    if (!page) return null;

    const rows = sortBy(engine.readList(page), [({ ordinaryPlace }) => ordinaryPlace ?? -1]);
    if (first) {
      next.firstPage = { fingerprint: fingerprint(rows), validators: page.validators };
      if (next.firstPage.fingerprint === marker?.firstPage?.fingerprint) return null;
    }
    if (rows.every(({ sourceId }) => seen.has(sourceId))) return next;
    for (const row of rows) {
      seen.add(row.sourceId);
      if (row.pinned) pinned.add(row.sourceId);
    }
    await take(
      rows
        .map((row) => ({ ...row, pinned: pinned.has(row.sourceId) }))
        .filter((row) => first || row.pinned || row.postedOn >= horizon),
    );

    const ordinary = rows.filter(hasOrdinaryRow);
    const last = ordinary.at(-1);
    if (!last) continue;
    if (next.rows.length === 0) {
      next.rows = ordinary.map(markOf);
      next.oldestOn = minBy(ordinary, ({ postedOn }) => Date.parse(postedOn))!.postedOn;
      if (!first) delete next.firstPage;
    }
    const caughtUp = marker && (marker.rows.includes(markOf(last)) || last.postedOn < marker.oldestOn);
    if (caughtUp || last.postedOn < horizon) return next;
  }
  throw new Error(`The list goes on past ${MAX_PAGES} pages`);
};
