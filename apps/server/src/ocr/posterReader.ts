import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { extname, join } from 'node:path';

import type { KstDay } from '@kkachi/rules';

import type { Reading } from './settleReading';

export type RecogniserRequest = { image: Uint8Array; postedOn: KstDay; megabytes: number };
type Outcome = Reading | { failure: string };
export type RecogniserReply = 'ready' | Outcome;

export type PosterReader = {
  /** One at a time. A failure is the image's fault, and a rejection is not, so the image deserves another try. */
  read: (image: Uint8Array, postedOn: KstDay) => Promise<Outcome>;
  /** Frees the memory. The next `read` starts afresh. */
  rest: () => void;
};

const LIMITS = { seconds: 120, megabytes: 1024 };
const START_SECONDS = 120;
const NICENESS = 5;

const startRecogniser = (): ChildProcess => {
  // It sits beside this file both as source and once built.
  const extension = extname(import.meta.filename);
  const child = fork(join(import.meta.dirname, `recogniser${extension}`), {
    cwd: import.meta.dirname,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: 'ignore',
  });
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW));
  return child;
};

const nextReply = async (child: ChildProcess, seconds: number): Promise<RecogniserReply> => {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), seconds * 1000);
  const replied = once(child, 'message', waiting).then(([reply]) => reply as RecogniserReply);
  const exited = once(child, 'exit', waiting).then(([code, signal]): Outcome => {
    if (signal === 'SIGTERM' || signal === 'SIGINT') throw new Error('The poster reader was stopped.');
    return { failure: `the reader exited with ${signal ?? code}` };
  });
  try {
    return await Promise.race([replied, exited]);
  } catch (error) {
    if (waiting.signal.aborted) return { failure: `it takes over ${seconds} s` };
    throw error;
  } finally {
    clearTimeout(timer);
    waiting.abort();
  }
};

/** Reads in a process of its own, which yields the CPU to the server, and is ended when an image asks too much. */
export const createPosterReader = ({ seconds, megabytes }: typeof LIMITS = LIMITS): PosterReader => {
  let running: ChildProcess | undefined;

  const rest = (): void => {
    running?.kill();
    running = undefined;
  };

  const ready = async (): Promise<ChildProcess> => {
    if (running?.connected) return running;
    const child = (running = startRecogniser());
    const greeting = await nextReply(child, START_SECONDS);
    if (greeting === 'ready') return child;
    rest();
    throw new Error(`The poster reader did not start: ${JSON.stringify(greeting)}`);
  };

  const read: PosterReader['read'] = async (image, postedOn) => {
    const child = await ready();
    // A failed send means that the process has gone, which its exit reports.
    child.send({ image, postedOn, megabytes } satisfies RecogniserRequest, () => {});
    const outcome = (await nextReply(child, seconds)) as Outcome;
    if ('failure' in outcome) rest();
    return outcome;
  };

  return { read, rest };
};
