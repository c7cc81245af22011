import { createRequire } from 'node:module';

import { APP_PREFIX, SYSTEM_KEY, VAULT_PREFIX } from '@kkachi/dev/browser/phone/storageKeys.ts';
import type { SystemSettings } from '@kkachi/dev/browser/system/systemSettings.ts';
import type { Student } from '@kkachi/dev/stack/signIn.ts';
import type { DevStack } from '@kkachi/dev/stack/startDevStack.ts';
import type { Page } from '@playwright/test';

import type { ConsoleWatch } from './consoleWatch';

// To Node, the app is a CommonJS package.
const { encodeStored } = createRequire(import.meta.url)('@kkachi/mobile/entities/storedValue.ts');

export const createTestPhone = (page: Page, { devUrl, outages }: DevStack, consoleWatch: ConsoleWatch) => {
  // Storage belongs to an origin, so a blank page has none to set.
  const reachStorage = async () => page.url() === 'about:blank' && (await page.goto(`${devUrl}/robots.txt`));

  const setSystem = async (settings: Partial<SystemSettings>) => {
    await reachStorage();
    await page.evaluate(
      ({ key, settings }) => {
        const { state } = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ state: { ...state, ...settings } }));
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: SYSTEM_KEY, settings },
    );
  };

  const setApiReachable = async (reachable: boolean) => {
    consoleWatch.allow(/net::ERR_/);
    outages.set(await page.evaluate(() => navigator.userAgent), !reachable);
  };

  return {
    page,
    /** Starts the app, with `student` already signed in if one is given. */
    launch: async (student?: Student, { notch = false } = {}) => {
      if (student) {
        await reachStorage();
        const session = encodeStored({ token: student.token, userId: student.id, provider: student.provider });
        await page.evaluate(([key, value]) => localStorage.setItem(key, value), [`${VAULT_PREFIX}session`, session]);
      }
      await page.goto(notch ? `${devUrl}/?notch` : devUrl);
    },
    /** Permissions and text size, before or after launch. */
    setSystem,
    /** The phone keeps its network, and the server stops answering it. */
    setApiReachable,
    /** Airplane mode. The app can still be reloaded, which is a cold start. */
    setOffline: async (offline: boolean) => {
      await setApiReachable(!offline);
      await setSystem({ offline });
    },
    setInBackground: (hidden: boolean) =>
      page.evaluate(
        (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
        },
        hidden ? 'hidden' : 'visible',
      ),
    /** Everything that the app keeps on the device, the vault included. */
    stored: async () => {
      const entries = await page.evaluate(() => Object.entries(localStorage));
      return Object.fromEntries<string>(
        entries.filter(([key]) => key.startsWith(APP_PREFIX) || key.startsWith(VAULT_PREFIX)),
      );
    },
  };
};

export type TestPhone = ReturnType<typeof createTestPhone>;
