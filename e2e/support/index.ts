/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its first parameter. */
import { randomUUID } from 'node:crypto';

import { AxeBuilder } from '@axe-core/playwright';
import type { Provider } from '@kkachi/api';
import { SYSTEM_KEY } from '@kkachi/dev/browser/phone/storageKeys.ts';
import { createCampus } from '@kkachi/dev/campus/campus.ts';
import { signIn, type Student } from '@kkachi/dev/stack/signIn.ts';
import { type DevStack, startDevStack } from '@kkachi/dev/stack/startDevStack.ts';
import { createScratchDatabase } from '@kkachi/server/test/support/databases.ts';
import {
  type BrowserContext,
  type BrowserContextOptions,
  devices,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import express from 'express';

import { type ConsoleWatch, createConsoleWatch } from './consoleWatch';
import { createTestCampus } from './testCampus';
import { createTestPhone, type TestPhone } from './testPhone';

export { plainPoster } from '@kkachi/dev/campus/plainPoster.ts';
export { expect };

type Fixtures = {
  /** The server's clock. It runs on from wherever it is set. */
  serverClock: { now: () => Date; set: (instant: string | number | Date) => void };
  /** A real server, worker and database that no other test shares. */
  stack: DevStack;
  campus: ReturnType<typeof createTestCampus>;
  addStudent: (options?: { follows?: { id: string }[]; provider?: Provider; name?: string }) => Promise<Student>;
  /** The device behind `page`. */
  phone: TestPhone;
  addPhone: (options?: BrowserContextOptions) => Promise<TestPhone>;
  consoleWatch: ConsoleWatch;
};

// Outages tell phones apart by this.
const uniqueUserAgent = () => `${devices['Desktop Chrome'].userAgent} ${randomUUID()}`;

export const test = base.extend<Fixtures>({
  serverClock: async ({}, use) => {
    let offset = 0;
    await use({
      now: () => new Date(Date.now() + offset),
      set: (instant) => (offset = +new Date(instant) - Date.now()),
    });
  },
  stack: async ({ serverClock: { now } }, use) => {
    const database = await createScratchDatabase();
    const stack = await startDevStack({
      databaseUrl: database.url,
      apiPort: 0,
      webPort: 0,
      now,
      campus: createCampus({ now }),
      webApp: async () => ({ handler: express.static(process.env.BUILT_WEB_APP!) }),
    });
    await use(stack);
    await stack.stop();
    await database.drop();
  },
  campus: ({ stack }, use) => use(createTestCampus(stack)),
  addStudent: ({ stack }, use) =>
    use(async ({ follows = [], provider = 'kakao', name = randomUUID() } = {}) => {
      const student = await signIn(stack, provider, name);
      for (const { id } of follows) await student.api('PUT /subscriptions/{boardId}', { params: { boardId: id } });
      return student;
    }),

  baseURL: ({ stack }, use) => use(stack.devUrl),
  // While it is undecided, the app puts up a toast that asks for it.
  storageState: ({ stack }, use) => {
    const system = { name: SYSTEM_KEY, value: JSON.stringify({ state: { notifications: 'granted' } }) };
    return use({ cookies: [], origins: [{ origin: stack.devUrl, localStorage: [system] }] });
  },
  userAgent: ({}, use) => use(uniqueUserAgent()),
  consoleWatch: async ({}, use) => {
    const watch = createConsoleWatch();
    await use(watch);
    expect(watch.complaints(), 'the console shows no warning or error').toEqual([]);
  },
  context: async ({ context, consoleWatch }, use) => {
    consoleWatch.listenTo(context);
    await use(context);
  },
  phone: ({ page, stack, consoleWatch }, use) => use(createTestPhone(page, stack, consoleWatch)),
  addPhone: async ({ browser, stack, consoleWatch }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ userAgent: uniqueUserAgent(), ...options });
      contexts.push(context);
      consoleWatch.listenTo(context);
      return createTestPhone(await context.newPage(), stack, consoleWatch);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

/** Looks again while something is still fading in, since its contrast is then too low. */
export const expectAccessible = (page: Page) =>
  expect
    .poll(
      async () => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        return violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
      },
      { message: 'axe finds nothing serious', timeout: 45_000 },
    )
    .toEqual([]);
