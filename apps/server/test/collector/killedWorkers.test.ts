import { setTimeout as sleep } from 'node:timers/promises';

import { omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

import { HOUR } from '../../src/collector/durations';
import { dueChecks, dueReads } from '../../src/collector/schedule/dueWork';
import { posts, setUp } from './support/harness';
import { bundleWorker, spawnWorker } from './support/workerProcess';

const BOARD_NUMBERS = range(1, 5);
const OLD_POSTS_PER_BOARD = 3;
const NEW_POSTS_PER_BOARD = 42;
const TIMEOUT_MS = 300_000;

// 20 kills release at most 160 responses, fewer than the 168 new posts, so every kill precedes the collection's end.
// The jitter spreads the kills over the parsing and the transactions that follow a response.
const KILLS = fc.sample(
  fc.noBias(fc.record({ responseCount: fc.integer({ min: 1, max: 8 }), jitterMs: fc.nat(40), workerIndex: fc.nat(1) })),
  { seed: 20270310, numRuns: 20 },
);

/** Withholds the site's responses. The returned function resolves once it has sent `responseCount` of them. */
const withholdResponses = (site) => {
  const pendingSends = [];
  let remainingCount = 0;
  let onReleased = () => {};
  const sendPending = () => {
    while (remainingCount > 0 && pendingSends.length > 0) {
      pendingSends.shift()();
      if (--remainingCount === 0) onReleased();
    }
  };
  site.misbehave(/artcl/, (response, _request, renderPage) => {
    pendingSends.push(() => response.send(renderPage()));
    sendPending();
  });
  return (responseCount: number) =>
    new Promise<void>((resolve) => {
      remainingCount = responseCount;
      onReleased = resolve;
      sendPending();
    });
};

/** Two databases in the same state: boards 1 and 2 are an hour behind their site, and 3 and 4 were never collected. */
const setUpIdenticalRuns = async () => {
  const runs = [await setUp({}), await setUp({})];
  const { site } = runs[0];
  for (const boardNumber of BOARD_NUMBERS) {
    site.boards[boardNumber] = posts(1, OLD_POSTS_PER_BOARD, () => 9);
    site.boards[boardNumber][1].pinned = true;
  }
  for (const run of runs) {
    await run.useCatalogue(BOARD_NUMBERS.map((boardNumber) => site.entry(boardNumber, `h${boardNumber}.campus.test`)));
    await Promise.all([run.check('b1'), run.check('b2')]);
    run.advance(HOUR);
  }
  for (const boardPosts of Object.values(site.boards)) {
    boardPosts[0].title = '고친 제목';
    boardPosts[1].pinned = false;
    boardPosts.unshift(...posts(100, NEW_POSTS_PER_BOARD, (index) => Math.floor(index / 25)));
    boardPosts[30].pinned = true;
  }
  return { site, cleanRun: runs[0], interruptedRun: runs[1] };
};

const spawnTestWorker = () => {
  const worker = spawnWorker();
  onTestFinished(worker.kill);
  return worker;
};

const collectWithKills = async (site, { context }) => {
  const options = {
    environment: { DATABASE_URL: context.settings.DATABASE_URL, BOARDS_FILE: context.settings.BOARDS_FILE },
    clock: { startTime: context.now().getTime(), realStartTime: 0, speed: 0 },
    policy: { pageTimeoutMs: HOUR },
  };
  const releaseResponses = withholdResponses(site);
  await bundleWorker();
  const workers = [spawnTestWorker(), spawnTestWorker()];
  let replacement = spawnTestWorker();
  await Promise.all(workers.map((worker) => worker.start(options)));

  for (const { responseCount, jitterMs, workerIndex } of KILLS) {
    await releaseResponses(responseCount);
    await sleep(jitterMs);
    await workers[workerIndex].kill();
    workers[workerIndex] = replacement;
    replacement = spawnTestWorker();
    await workers[workerIndex].start(options);
  }

  void releaseResponses(Infinity);
  const isIdle = async () => (await dueChecks(context)).length === 0 && (await dueReads()(context)).length === 0;
  await vi.waitUntil(isIdle, { timeout: TIMEOUT_MS });
};

/** Omits the columns that number rows in order of arrival. */
const listAnnouncements = async (run) => {
  const rows = await Promise.all(BOARD_NUMBERS.map((boardNumber) => run.rows(`b${boardNumber}`)));
  return rows.flat().map((row) => omit(row, ['id', 'revision']));
};

test(
  'killing one of two workers at 20 random moments leaves the same announcements as one clean run',
  { timeout: TIMEOUT_MS },
  async () => {
    const { site, cleanRun, interruptedRun } = await setUpIdenticalRuns();
    await cleanRun.workDue();
    const expected = await listAnnouncements(cleanRun);

    await collectWithKills(site, interruptedRun);

    expect(expected).toHaveLength(BOARD_NUMBERS.length * (OLD_POSTS_PER_BOARD + NEW_POSTS_PER_BOARD));
    expect(await listAnnouncements(interruptedRun)).toEqual(expected);
  },
);
