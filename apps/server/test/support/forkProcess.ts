import { fork, type ForkOptions } from 'node:child_process';
import { once } from 'node:events';
import { basename } from 'node:path';

export const forkProcess = (modulePath: string, args: string[] = [], options?: ForkOptions) => {
  const child = fork(modulePath, args, options);
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);
  const rejectOnExit = async () => {
    throw new Error(`${basename(modulePath)} exited with code ${await exitCode}`);
  };

  return {
    child,
    /** Rejects if the process exits before it sends a message. */
    receiveMessage: async () => (await Promise.race([once(child, 'message'), rejectOnExit()]))[0],
    /** Returns the exit code, or null if `signal` ended the process. */
    stop: (signal: NodeJS.Signals) => {
      child.kill(signal);
      return exitCode;
    },
  };
};
