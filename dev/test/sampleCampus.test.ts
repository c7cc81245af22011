import { TOPICS } from '@kkachi/api';
import { addDays } from '@kkachi/rules';
import { readPostNow } from '@kkachi/server/collector/collectNow.ts';
import { syncCatalogue } from '@kkachi/server/collector/schedule/syncCatalogue.ts';
import { announcements } from '@kkachi/server/db/schema/announcements.ts';
import { createScratchDatabase } from '@kkachi/server/test/support/databases.ts';
import { uniqBy } from 'es-toolkit';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { collectBoard } from '../campus/collected';
import { openSampleCampus } from '../campus/sample/openSampleCampus';
import { createRoutinePosts } from '../campus/sample/routinePosts';
import { openDevNotes } from '../stack/devNotes';
import { startDevStack } from '../stack/startDevStack';

const FIRST_RUN = new Date('2026-12-28T10:00:00+09:00');
const ONE_WEEK_LATER = new Date('2027-01-04T10:00:00+09:00');

const database = await createScratchDatabase();
const notes = await openDevNotes(database.url);
const campus = await openSampleCampus(notes, () => FIRST_RUN);
const posts = campus.boards.flatMap(({ id }) => campus.postsOf(id));

afterAll(() => database.drop());

test('has at least 24 boards in four categories and 400 posts', () => {
  expect(campus.boards.length).toBeGreaterThanOrEqual(24);
  expect(uniqBy(campus.boards, ({ category }) => category)).toHaveLength(4);
  expect(posts.length).toBeGreaterThanOrEqual(400);
});

test('leaves no placeholder unresolved', () => {
  expect(posts.filter(({ title, html }) => /undefined|NaN|[{}]/.test(title + html))).toEqual([]);
});

describe('posters', () => {
  let assets;
  beforeAll(async () => {
    const imageNames = new Set(posts.flatMap(({ images }) => images));
    assets = await Promise.all([...imageNames].map((name) => campus.findAsset(name)));
  });

  test('exactly one is a broken image', () => {
    expect(assets.filter((asset) => asset === undefined)).toHaveLength(1);
  });

  test('one is 1,000 by 12,000 pixels', async () => {
    const metadata = await Promise.all(assets.filter(Boolean).map(({ bytes }) => sharp(bytes).metadata()));
    expect(metadata.map(({ width, height }) => [width, height])).toContainEqual([1000, 12_000]);
  });
});

test('a later day appends posts and changes none', () => {
  fc.assert(
    fc.property(fc.nat(730), fc.nat(130), (firstDayOffset, elapsedDays) => {
      const firstDay = addDays('2026-01-01', firstDayOffset);
      const today = addDays(firstDay, elapsedDays);
      const currentPosts = createRoutinePosts(firstDay, today);
      const laterPosts = createRoutinePosts(firstDay, addDays(today, 1));

      expect(laterPosts.filter(({ postedOn }) => postedOn <= today)).toEqual(currentPosts);
      expect(laterPosts.length).toBeGreaterThan(currentPosts.length);
    }),
    { seed: 1, numRuns: 10 },
  );
});

describe('collected, then restarted a week later', () => {
  const BOARD_IDS = ['cse', 'international'];
  let firstRows;
  let laterRows;

  /** Checks the boards and re-reads every post in `storedRows`, with no worker running. */
  const runCollection = async (time: Date, webPort: number, storedRows = []) => {
    const now = () => time;
    const stack = await startDevStack({
      databaseUrl: database.url,
      apiPort: 0,
      webPort,
      now,
      campus: await openSampleCampus(notes, now),
      environment: { ROLE: 'api' },
    });
    try {
      await syncCatalogue(stack.context);
      for (const boardId of BOARD_IDS) await collectBoard(stack.context, boardId);
      for (const { boardId, sourceId } of storedRows)
        expect(await readPostNow(stack.context, boardId, sourceId)).toBeNull();
      const rows = await stack.context.db.select().from(announcements).orderBy(announcements.id);
      return { rows, webPort: Number(new URL(stack.devUrl).port) };
    } finally {
      await stack.stop();
    }
  };

  beforeAll(async () => {
    const firstRun = await runCollection(FIRST_RUN, 0);
    firstRows = firstRun.rows;
    laterRows = (await runCollection(ONE_WEEK_LATER, firstRun.webPort, firstRows)).rows;
  });

  test('extraction finds every topic', () => {
    expect(new Set(firstRows.flatMap(({ topics }) => topics))).toEqual(new Set(TOPICS));
  });

  test('extraction finds open and closed deadlines', () => {
    const deadlines = firstRows.map(({ deadlineAt }) => deadlineAt).filter(Boolean);
    expect(deadlines.some((deadline) => deadline > FIRST_RUN)).toBe(true);
    expect(deadlines.some((deadline) => deadline < FIRST_RUN)).toBe(true);
  });

  test('the restart changes no stored post', () => {
    expect(laterRows.slice(0, firstRows.length)).toEqual(firstRows);
  });

  test('the restart adds only the posts of that week', () => {
    const addedRows = laterRows.slice(firstRows.length);
    expect(addedRows).not.toEqual([]);
    expect(addedRows.filter(({ postedAt }) => postedAt <= FIRST_RUN)).toEqual([]);
  });

  test('the restart duplicates no post', () => {
    expect(uniqBy(laterRows, ({ boardId, title }) => `${boardId} ${title}`)).toHaveLength(laterRows.length);
  });
});
