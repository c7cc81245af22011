import { difference, without } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { openEventStream } from '../support/eventStream';
import { clientFor, startTestServer } from '../support/testServer';
import { createAlertRecipient } from './alertRecipient';
import { startCluster } from './cluster';
import { listStoredWrites, startWriteLoad } from './writeLoad';

// For a longer run: CHAOS_ROUNDS=20 CHAOS_SEED=2 npx vitest run test/chaos
const ROUND_COUNT = Number(process.env.CHAOS_ROUNDS ?? 1);
const SEED = Number(process.env.CHAOS_SEED ?? 1);
const WRITES_BETWEEN_FAULTS = 40;
// Longer than the one-minute cron interval, after which a killed worker's alerts are sent.
const POLL_OPTIONS = { timeout: 150_000, interval: 20 };
// Restarted processes read 09:00, so that the morning's reminders are sent during the faults.
const START_TIME = '2027-03-10T08:59:00+09:00';
const RESTART_TIME = '2027-03-10T09:00:00+09:00';

const server = await startTestServer();
server.setTime(START_TIME);
afterAll(server.stop);

const killAndRestart = async (serverProcess) => {
  await serverProcess.stop('SIGKILL');
  await serverProcess.start(RESTART_TIME);
};

const terminateConnections = (serverProcess) => serverProcess.terminateConnections();

/** A round kills each process once and terminates its connections three times, in a seeded order. */
const generateFaults = (processes) => {
  const injectors = [killAndRestart, terminateConnections, terminateConnections, terminateConnections];
  const round = processes.flatMap((serverProcess) => injectors.map((injectFault) => ({ serverProcess, injectFault })));
  return fc
    .sample(fc.shuffledSubarray(round, { minLength: round.length }), { seed: SEED, numRuns: ROUND_COUNT })
    .flat();
};

const expectNoCrash = ({ processes }) =>
  expect(processes.filter((serverProcess) => serverProcess.hasCrashed()).map(({ name }) => name)).toEqual([]);

/** A graceful stop waits for every pool connection, so this also detects a leaked one. */
const expectGracefulStop = async (serverProcess) =>
  expect(await serverProcess.stop('SIGTERM'), `exit code of ${serverProcess.name}`).toBe(0);

const expectHintDelivery = async (url: string) => {
  const { token } = await server.addStudent();
  const stream = await openEventStream(url, token);
  await clientFor(url, token)('PUT /reads', { body: { ids: [] } });
  await expect.poll(stream.hints, POLL_OPTIONS).toEqual([{ type: 'reads' }]);
};

test(
  'killed processes and terminated connections lose no acknowledged write and duplicate no alert',
  { timeout: 300_000 * ROUND_COUNT },
  async ({ annotate }) => {
    const cluster = await startCluster(server.database, START_TIME);
    const recipient = await createAlertRecipient(server, cluster.getNextUrl);
    const load = await startWriteLoad(server, cluster.getNextUrl);
    const faults = generateFaults(cluster.processes);

    for (const { serverProcess, injectFault } of faults) {
      await recipient.publishMatchingPost();
      await injectFault(serverProcess);
      const expectedCount = load.acknowledgedWrites.length + WRITES_BETWEEN_FAULTS;
      await expect.poll(() => load.acknowledgedWrites.length, POLL_OPTIONS).toBeGreaterThan(expectedCount);
      await recipient.drainOutbox();
      expectNoCrash(cluster);
    }
    await load.stop();

    expect(difference(load.acknowledgedWrites, await listStoredWrites(server)), 'lost writes').toEqual([]);
    expect(without(load.failures, 503, 'no reply'), 'failures that a client would not retry').toEqual([]);

    // The last alert is left to one worker whose connections were just terminated.
    const [stoppedWorker, remainingWorker] = cluster.workers;
    await expectGracefulStop(stoppedWorker);
    await remainingWorker.terminateConnections();
    await recipient.publishMatchingPost();
    const listMissingAlerts = async () => {
      await recipient.drainOutbox();
      return difference(recipient.expectedAlerts, recipient.receivedAlerts);
    };
    await expect.poll(listMissingAlerts, POLL_OPTIONS).toEqual([]);
    expect(recipient.receivedAlerts.toSorted()).toEqual(recipient.expectedAlerts.toSorted());

    for (const api of cluster.apis) await expectHintDelivery(api.getUrl());
    await Promise.all([...cluster.apis, remainingWorker].map(expectGracefulStop));

    await annotate(
      `${faults.length} faults, ${load.acknowledgedWrites.length} acknowledged writes, ` +
        `${load.failures.length} failed requests, ${recipient.receivedAlerts.length} alerts`,
    );
  },
);
