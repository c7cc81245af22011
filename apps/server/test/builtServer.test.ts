import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { buildServer } from './support/buildServer';
import { createScratchDatabase, siblingDatabaseUrl } from './support/databases';
import { clientFor, testEnvironment } from './support/testServer';

let database;
beforeAll(async () => {
  buildServer();
  database = await createScratchDatabase();
});
afterAll(() => database.drop());

const spawnServer = (environment) => {
  const env = { ...process.env, ...testEnvironment, DATABASE_URL: database.url, LOG_LEVEL: 'info', ...environment };
  const child = spawn(process.execPath, [buildServer().main], { env, cwd: tmpdir() });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  for (const name in output) child[name].on('data', (text) => (output[name] += text));
  return {
    child,
    waitForPort: () => vi.waitUntil(() => /"port":(\d+),"msg":"started"/.exec(output.stdout)?.[1], 50_000),
    exited: once(child, 'close').then(([code]) => ({ code, stderr: output.stderr })),
  };
};

test('two processes start together on an empty database, and stop cleanly', async () => {
  for (const { child, waitForPort, exited } of [spawnServer(), spawnServer()]) {
    expect(await clientFor(`http://127.0.0.1:${await waitForPort()}`)('GET /health')).toEqual({ status: 'ok' });
    child.kill('SIGTERM');
    expect(await exited).toEqual({ code: 0, stderr: '' });
  }
});

test('a port that is taken and a missing database each end it with one plain line', async () => {
  const portTaken = spawnServer({ PORT: await spawnServer().waitForPort() });
  const noDatabase = spawnServer({ DATABASE_URL: siblingDatabaseUrl(`${database.name}_missing`) });

  expect(await portTaken.exited).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^Cannot listen .*in use.* PORT\.\n$/),
  });
  expect(await noDatabase.exited).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^Cannot reach the database .* DATABASE_URL\.\n$/),
  });
});
