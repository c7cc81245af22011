import type { BrowserContext } from '@playwright/test';

/** Gathers the warnings and errors that a test did not say it would provoke. */
export const createConsoleWatch = () => {
  const allowed: RegExp[] = [];
  const heard: string[] = [];
  return {
    allow: (pattern: RegExp) => void allowed.push(pattern),
    complaints: () => heard.filter((text) => !allowed.some((pattern) => pattern.test(text))),
    listenTo: (context: BrowserContext) => {
      context.on('weberror', (failure) => heard.push(String(failure.error().stack || failure.error())));
      context.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) heard.push(`${message.text()} (${message.location().url})`);
      });
    },
  };
};

export type ConsoleWatch = ReturnType<typeof createConsoleWatch>;
