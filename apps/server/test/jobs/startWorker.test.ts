import { once } from 'node:events';

import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { requestRun } from '../../src/jobs/queue';
import { startWorker } from '../../src/jobs/startWorker';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

let server, worker;
beforeEach(async () => void (server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } })));
afterEach(() => worker.stop().finally(server.stop));

const work = async (...lanes) => {
  worker = await startWorker(server.context, [async () => lanes.map((tasks) => ({ tasks, concurrency: 1 }))]);
};
const queuedJobs = async () => (await server.db.execute(sql`select * from graphile_worker.jobs`)).rows;

test('one lane never waits behind another', async () => {
  const done = [];
  const slow = () => waitUntil(() => expect(done).toEqual(['quick'])).then(() => done.push('slow'));
  await work({ slow }, { quick: () => done.push('quick') });

  await requestRun(server.db, 'slow');
  await requestRun(server.db, 'quick');
  await waitUntil(() => expect(done).toEqual(['quick', 'slow']));
});

test('a job that the database’s outage interrupted runs again once it is back', async () => {
  let runs = 0;
  const task = async () => {
    if (++runs === 1) setTimeout(await server.database.goDown(), 3000);
  };
  await work({ task });

  await requestRun(server.db, 'task');
  await waitUntil(() => expect(runs).toBe(2));
  await waitUntil(async () => expect(await queuedJobs()).toEqual([]));
});

test('a failed job’s record holds none of its query’s values', async () => {
  await work({ task: () => server.db.execute(sql`select ${'secret'} from nowhere`) });

  await requestRun(server.db, 'task');
  await waitUntil(async () =>
    expect(await queuedJobs()).toMatchObject([{ last_error: 'relation "nowhere" does not exist' }]),
  );
});

test("a lane restarts when one job's completion is not recorded and later ones are", async () => {
  const slowJobCount = 3;
  let restoreDatabase;
  const outageTask = vi
    .fn()
    .mockImplementationOnce(async () => void (restoreDatabase = await server.database.goDown()));
  // These outlast the outage, and then each finishes after the previous one has left the queue.
  const slowTask = vi.fn(async (_payload, { abortSignal }) => {
    const index = slowTask.mock.calls.length - 1;
    await once(abortSignal, 'abort');
    if (index === 0) await restoreDatabase();
    await waitUntil(async () => expect(await queuedJobs()).toHaveLength(1 + slowJobCount - index));
  });
  const lane = { tasks: { slowTask, outageTask }, concurrency: slowJobCount + 1 };
  worker = await startWorker(server.context, [async () => [lane]]);

  for (let callCount = 1; callCount <= slowJobCount; callCount++) {
    await requestRun(server.db, 'slowTask');
    await waitUntil(() => expect(slowTask).toHaveBeenCalledTimes(callCount));
  }
  await requestRun(server.db, 'outageTask');

  await waitUntil(() => expect(outageTask).toHaveBeenCalledTimes(2));
});
