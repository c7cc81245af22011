import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createScratchDatabase, siblingDatabaseUrl } from './support/databases';
import { clientFor, testEnvironment } from './support/testServer';

const folder = join(import.meta.dirname, '..');

let database;
beforeAll(async () => {
  execFileSync(process.execPath, ['--import=tsx', 'build.ts'], { cwd: folder });
  database = await createScratchDatabase();
});
afterAll(() => database.drop());

const launch = (environment) => {
  const env = { ...process.env, ...testEnvironment, DATABASE_URL: database.url, LOG_LEVEL: 'info', ...environment };
  const child = spawn(process.execPath, [join(folder, 'dist/main.js')], { env, cwd: tmpdir() });
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  for (const name in output) child[name].on('data', (text) => (output[name] += text));
  return {
    child,
    port: () => vi.waitUntil(() => /"port":(\d+),"msg":"started"/.exec(output.stdout)?.[1], 50_000),
    exited: once(child, 'close').then(([code]) => ({ code, stderr: output.stderr })),
  };
};

test('two processes start together on an empty database, and stop cleanly', async () => {
  for (const { child, port, exited } of [launch(), launch()]) {
    expect(await clientFor(`http://127.0.0.1:${await port()}`)('GET /health')).toEqual({ status: 'ok' });
    child.kill('SIGTERM');
    expect(await exited).toEqual({ code: 0, stderr: '' });
  }
});

test('a port that is taken and a missing database each end it with one plain line', async () => {
  const portTaken = launch({ PORT: await launch().port() });
  const noDatabase = launch({ DATABASE_URL: siblingDatabaseUrl(`${database.name}_missing`) });

  expect(await portTaken.exited).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^Cannot listen .*in use.* PORT\.\n$/),
  });
  expect(await noDatabase.exited).toEqual({
    code: 1,
    stderr: expect.stringMatching(/^Cannot reach the database .* DATABASE_URL\.\n$/),
  });
});
