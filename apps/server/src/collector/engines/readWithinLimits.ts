import { createContext, Script } from 'node:vm';

import { UnreadablePage } from './engine';

const TIME_LIMIT_MS = 10_000;

// A script's timeout is the one way to interrupt synchronous code. No text from a page is ever run.
const callRead = new Script('read()');
const scope = createContext();

/** Gives up on markup that would hold the worker for minutes or overflow its stack. */
export const readWithinLimits = <Result>(read: () => Result, timeLimitMs: number = TIME_LIMIT_MS): Result => {
  try {
    scope.read = read;
    return callRead.runInContext(scope, { timeout: timeLimitMs, displayErrors: false });
  } catch (error) {
    const timedOut = (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT';
    throw timedOut || error instanceof RangeError
      ? new UnreadablePage('The page is too tangled to read.', { cause: error })
      : error;
  } finally {
    scope.read = undefined;
  }
};
