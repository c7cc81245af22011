import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addDays } from '@kkachi/rules';
import { desc, eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { stringify } from 'yaml';

import { checkBoardNow, readPostNow } from '../../../src/collector/collectNow';
import { withCollector } from '../../../src/collector/collector';
import type { FetchPolicy } from '../../../src/collector/fetcher/fetchPolicy';
import { collectorJobs } from '../../../src/collector/jobs';
import { createChoreRunner } from '../../../src/collector/schedule/choreRunner';
import { dueChecks, dueReads } from '../../../src/collector/schedule/dueWork';
import { planRereads } from '../../../src/collector/schedule/planRereads';
import { syncCatalogue } from '../../../src/collector/schedule/syncCatalogue';
import { announcements } from '../../../src/db/schema/announcements';
import { startWorker } from '../../../src/jobs/startWorker';
import { startTestServer } from '../../support/testServer';
import type { SitePost } from './k2webPages';
import { startLocalSite } from './localSite';
import { namedHostsPolicy } from './namedHostsPolicy';

/** The test server's clock starts at noon of this day in Korea. */
export const TODAY = '2027-03-10';

export const post = (id: number, daysAgo = 0, fields: Partial<SitePost> = {}): SitePost => ({
  id,
  title: `${id}번 공지`,
  day: addDays(TODAY, -daysAgo),
  ...fields,
});

/** Ids count up down the list, so that an order by id is wrong. */
export const posts = (firstId: number, count: number, daysAgo: (index: number) => number = () => 0) =>
  range(count).map((index) => post(firstId + index, daysAgo(index)));

export const startSite = async () => {
  const site = await startLocalSite();
  onTestFinished(site.stop);
  return site;
};

/** A database, and a local site whose boards are in the catalogue. All of it ends with the test. */
export const setUp = async (boards: Record<number, SitePost[]>, policy: Partial<FetchPolicy> = {}) => {
  const folder = await mkdtemp(join(tmpdir(), 'kkachi-'));
  const BOARDS_FILE = join(folder, 'boards.yaml');
  const server = await startTestServer({
    environment: { BOARDS_FILE },
    ports: { fetchPolicy: { ...namedHostsPolicy, ...policy } },
  });
  const { context, db } = server;
  const workers: { stop: () => Promise<void> }[] = [];
  onTestFinished(async () => {
    await Promise.all(workers.map((worker) => worker.stop()));
    await Promise.all([server.stop(), rm(folder, { recursive: true })]);
  });
  const site = await startSite();
  Object.assign(site.boards, boards);

  const writeCatalogue = (entries: object[]) =>
    writeFile(BOARDS_FILE, stringify({ university: { name: '시험대학교' }, boards: entries }));
  const useCatalogue = (entries: object[]) => writeCatalogue(entries).then(() => syncCatalogue(context));
  const entries = Object.keys(boards).map((board) => site.entry(Number(board)));
  if (entries.length > 0) await useCatalogue(entries);

  const { boardId, postedAt, tieKey, id } = announcements;
  /** In the feed's order. */
  const rows = (board = 'b1') =>
    db.select().from(announcements).where(eq(boardId, board)).orderBy(desc(postedAt), desc(tieKey), desc(id));

  return {
    ...server,
    site,
    writeCatalogue,
    useCatalogue,
    rows,
    ids: async (board?: string) => (await rows(board)).map(({ sourceId }) => Number(sourceId)),
    row: async (postId: number, board?: string) => (await rows(board)).find((row) => row.sourceId === String(postId))!,
    check: (board = 'b1') => checkBoardNow(context, board),
    reread: (postId: number, board = 'b1') => readPostNow(context, board, String(postId)),
    advance: (milliseconds: number) => server.setTime(context.now().getTime() + milliseconds),
    startWorker: async () => void workers.push(await startWorker(context, [collectorJobs])),
    /** What a worker would do at this moment, one thing at a time and to the end. */
    workDue: () =>
      withCollector(context, async (collector) => {
        await planRereads(context);
        for (const due of [dueChecks, dueReads()]) {
          const runNext = createChoreRunner(due);
          while (await runNext(collector));
        }
      }),
  };
};
