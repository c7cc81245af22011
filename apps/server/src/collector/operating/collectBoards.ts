import { sumBy, throttle } from 'es-toolkit';
import pMap from 'p-map';

import type { CatalogueEntry } from '../catalogue/catalogueSchema';
import { loadCatalogue } from '../catalogue/loadCatalogue';
import { checkList, readDuePosts } from '../collectNow';
import type { Collector } from '../collector';
import { syncCatalogue } from '../schedule/syncCatalogue';
import { readBoardHealth } from './boardHealth';
import { previewBoard } from './previewBoard';

const BOARDS_AT_ONCE = 8;
const PROGRESS_EVERY_MS = 2000;

export type CollectOptions = { board?: string; dryRun?: boolean };

const chooseEntries = (entries: CatalogueEntry[], board: string | undefined): CatalogueEntry[] => {
  if (board === undefined) return entries.filter(({ active }) => active);
  const entry = entries.find(({ id }) => id === board);
  if (!entry) throw new Error(`The catalogue has no board "${board}".`);
  return [entry];
};

const readWithProgress = async (collector: Collector, board: string | undefined, expected: number): Promise<void> => {
  let read = 0;
  const show = throttle(() => console.log(`Reading posts: ${read} of ${Math.max(read, expected)}`), PROGRESS_EVERY_MS);
  await readDuePosts(collector, board, () => {
    read++;
    show();
  }).finally(show.cancel);
};

/** Checks the catalogue's boards now and reads their new posts, beside any running workers and at their shared pace. */
export const collectBoards = async (collector: Collector, { board, dryRun }: CollectOptions): Promise<void> => {
  const catalogue = await loadCatalogue(collector.settings.BOARDS_FILE);
  const entries = chooseEntries(catalogue.boards, board);
  if (!dryRun) await syncCatalogue(collector);

  const failed = new Set<string>();
  let checked = 0;
  const results = await pMap(
    entries,
    async (entry) => {
      const result = await (dryRun ? previewBoard(collector, entry) : checkList(collector, entry.id));
      if (result.error) failed.add(entry.id);
      console.log(`[${++checked}/${entries.length}] ${entry.id}: ${result.error ?? `${result.added} new`}`);
      return result;
    },
    { concurrency: dryRun ? 1 : BOARDS_AT_ONCE },
  );
  const added = sumBy(results, (result) => result.added);

  if (!dryRun) {
    await readWithProgress(collector, board, added);
    for (const { id, error } of await readBoardHealth(collector)) {
      if (!error || failed.has(id) || !entries.some((entry) => entry.id === id)) continue;
      failed.add(id);
      console.log(`${id}: ${error}`);
    }
  }
  console.log(`New posts: ${added}.${dryRun ? ' This was a dry run, so none was stored.' : ''}`);
  if (failed.size > 0) throw new Error(`Failing: ${[...failed].join(', ')}`);
};
