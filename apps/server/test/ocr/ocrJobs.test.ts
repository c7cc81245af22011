import { expect, onTestFinished, test, vi } from 'vitest';

import { startWorker } from '../../src/jobs/startWorker';
import { ocrJobs } from '../../src/ocr/jobs';
import { readNextPoster } from '../../src/ocr/readNextPoster';
import { post, setUp } from '../collector/support/harness';
import { POSTER_IMAGE } from './contestPoster';

const READING = { text: '접수마감: 3. 19.(금)', confirmedDay: null };

/** One post for each of `bodies`, all showing the same poster. */
const setUpPosts = async (...bodies) => {
  const server = await setUp({
    1: bodies.map((body, index) => post(index + 1, 0, { body: `<p>${body}</p><img src="/poster.png">` })),
  });
  server.site.misbehave(/poster\.png/, (response) => response.type('png').send(POSTER_IMAGE));
  return server;
};

const createMockReader = (outcome) => ({ read: vi.fn().mockResolvedValue(outcome), rest: vi.fn() });

const collectAndReadPosters = async (server, reader) => {
  await server.check();
  while (await readNextPoster(server.context, reader));
};

test('the worker makes a collected poster searchable, with its text and deadline', async () => {
  const server = await setUpPosts('');
  const worker = await startWorker(server.context, [ocrJobs]);
  onTestFinished(worker.stop);
  await server.check();
  await vi.waitUntil(async () => (await server.row(1)).posters[0].text !== null, { timeout: 50_000 });

  const { api } = await server.addStudent();
  const { items } = await api('GET /announcements', { query: { scope: 'all', q: '사진 공모전' } });
  expect(items).toMatchObject([
    {
      deadlineAt: expect.stringMatching(/^2027-03-19/),
      deadlineSource: 'poster',
      posters: [{ text: expect.stringContaining('사진 공모전') }],
    },
  ]);
});

test("a deadline in the notice's text takes precedence over the poster's", async () => {
  const server = await setUpPosts('제출기한: 3. 26.(금) 17:00');
  await collectAndReadPosters(server, createMockReader(READING));
  expect(await server.row(1)).toMatchObject({
    posters: [READING],
    deadlineAt: new Date('2027-03-26T17:00+09:00'),
    deadlineSource: 'text',
  });
});

test('an unconfirmed reading is stored without a deadline', async () => {
  const server = await setUpPosts('');
  const reading = { text: '접수마감: 3. 19.', confirmedDay: null };
  await collectAndReadPosters(server, createMockReader(reading));
  expect(await server.row(1)).toMatchObject({ posters: [reading], deadlineAt: null });
});

test('an image that two notices share is read once', async () => {
  const server = await setUpPosts('', '');
  const reader = createMockReader(READING);
  await collectAndReadPosters(server, reader);
  expect(await server.rows()).toMatchObject([{ deadlineSource: 'poster' }, { deadlineSource: 'poster' }]);
  expect(reader.read).toHaveBeenCalledOnce();
});

test("a poster's text and deadline survive an edit of the post", async () => {
  const server = await setUpPosts('');
  await collectAndReadPosters(server, createMockReader(READING));
  server.site.boards[1][0].body += '<p>문의: 홍보팀</p>';
  await server.reread(1);
  expect(await server.row(1)).toMatchObject({ body: '문의: 홍보팀', posters: [READING], deadlineSource: 'poster' });
});

test('an image that exceeds a limit is not retried', async () => {
  const server = await setUpPosts('');
  const reader = createMockReader({ failure: 'it takes over 120 s' });
  await collectAndReadPosters(server, reader);
  expect(await server.row(1)).toMatchObject({ posters: [{ text: '' }] });
  expect(reader.read).toHaveBeenCalledOnce();
});

test('a reading interrupted by shutdown is retried', async () => {
  const server = await setUpPosts('');
  const reader = createMockReader(READING);
  reader.read.mockRejectedValueOnce(new Error('The poster reader was stopped.'));
  await expect(collectAndReadPosters(server, reader)).rejects.toThrow('stopped');
  await readNextPoster(server.context, reader);
  expect(await server.row(1)).toMatchObject({ posters: [READING] });
});
