import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { createScratchDatabase, queryAsAdmin } from '@kkachi/server/test/support/databases.ts';
import { clientFor } from '@kkachi/server/test/support/testServer.ts';
import express from 'express';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { createCampus } from '../campus/campus';
import { campusSite } from '../campus/campusSite';
import { writeCatalogue } from '../campus/catalogue';
import { selectCatalogueDatabase } from '../stack/catalogueDatabase';
import { urlAt } from '../stack/devSettings';
import { close, findPort, listen } from '../stack/listen';

const now = () => new Date();
const campus = createCampus({ now });
campus.boards.push({ id: 'physics', name: '물리학과', category: 'department' });
await campus.publish('physics', { title: '실험 조교 모집' });
const boardServer = createServer(express().use(campusSite(campus, now)));
const boardServerPort = await listen(boardServer, 0, 'PORT');

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'kkachi-test-'));
writeCatalogue(join(temporaryDirectory, 'boards.yaml'), campus.boards, urlAt(boardServerPort));

const database = await createScratchDatabase();
const apiPort = await findPort(0, 'PORT');
const environment = {
  ...process.env,
  DATABASE_URL: database.url,
  INIT_CWD: temporaryDirectory,
  PORT: String(apiPort),
  WEB_PORT: String(await findPort(0, 'WEB_PORT')),
};

afterAll(async () => {
  await close(boardServer);
  await database.drop();
  await rm(temporaryDirectory, { recursive: true });
});

const spawnScript = (args: string[], overrides = {}) =>
  spawn(process.execPath, ['--import', 'tsx', ...args], {
    cwd: join(import.meta.dirname, '..'),
    env: { ...environment, ...overrides },
  });

const runScript = async (args: string[], overrides = {}) => {
  const child = spawnScript(args, overrides);
  const [stdout, stderr, [exitCode]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, exitCode };
};

describe('a startup failure is one line', () => {
  test('a port in use', async () => {
    const result = await runScript(['main.ts', '--boards', 'boards.yaml'], { PORT: String(boardServerPort) });
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `Port ${boardServerPort} is taken. Set PORT to a free port.\n`,
    });
  });

  test('an unreachable PostgreSQL', async () => {
    const result = await runScript(['main.ts'], { DATABASE_URL: `postgres://kkachi@127.0.0.1:${apiPort}/kkachi_dev` });
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot use PostgreSQL.*set DATABASE_URL.*\n$/),
    });
  });

  test('a missing --boards file', async () => {
    const result = await runScript(['main.ts', '--boards', 'missing.yaml']);
    expect(result).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Check the catalogue .*missing\.yaml.*\n$/),
    });
  });
});

describe('a dev server started with --boards', () => {
  let devServer;

  beforeAll(async () => {
    let output = '';
    devServer = spawnScript(['main.ts', '--boards', 'boards.yaml']);
    for (const stream of [devServer.stdout, devServer.stderr]) stream.on('data', (chunk) => (output += chunk));
    await vi.waitFor(() => expect(output).toContain('Kkachi is at'), { timeout: 100_000 });
  });
  afterAll(() => void devServer.kill());

  test("dev:token prints a token whose feed has the file's posts", async () => {
    const { stdout } = await runScript(['token.ts', 'returning']);
    const api = clientFor(urlAt(apiPort), stdout.trim());

    await expect
      .poll(async () => (await api('GET /announcements', { query: {} })).items, { timeout: 30_000 })
      .toMatchObject([{ title: '실험 조교 모집' }]);
  });

  test("dev:ops collects the file's boards", async () => {
    const result = await runScript(['ops.ts', 'collect']);
    expect(result).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('[1/1] physics') });
  });

  test('SIGINT stops it cleanly', async () => {
    devServer.kill('SIGINT');
    const [exitCode] = await once(devServer, 'exit');
    expect(exitCode).toBe(0);
  });
});

test('a second catalogue gets its own database, and the first keeps the base one', async () => {
  const baseDatabase = await createScratchDatabase();
  onTestFinished(async () => void (await baseDatabase.drop()));
  await selectCatalogueDatabase(baseDatabase.url, {});

  const secondUrl = await selectCatalogueDatabase(baseDatabase.url, { boardsFile: '/boards.yaml' });
  onTestFinished(async () => void (await queryAsAdmin(`drop database ${new URL(secondUrl).pathname.slice(1)}`)));

  expect(secondUrl).not.toBe(baseDatabase.url);
  expect(await selectCatalogueDatabase(baseDatabase.url, {})).toBe(baseDatabase.url);
});
