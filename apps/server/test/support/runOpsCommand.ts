import { Readable } from 'node:stream';

import { vi } from 'vitest';

import type { Context } from '../../src/context';
import { runOps } from '../../src/operations/runOps';
import { testEnvironment, testPorts } from './testServer';

/** Runs `ops` in this process. Without `context`, the command has no database. */
export const runOpsCommand = async (
  args: string[],
  { context, stdin = '' }: { context?: Context; stdin?: string } = {},
) => {
  const stdoutLines: string[] = [];
  const stderrLines: string[] = [];
  const spies = [
    vi.spyOn(console, 'log').mockImplementation((line) => stdoutLines.push(line)),
    vi.spyOn(console, 'error').mockImplementation((line) => stderrLines.push(line)),
    vi.spyOn(process, 'stdin', 'get').mockReturnValue(Readable.from(Buffer.from(stdin)) as typeof process.stdin),
  ];
  const { DATABASE_URL, BOARDS_FILE } = context?.settings ?? {};
  await runOps({
    environment: { ...testEnvironment, DATABASE_URL, BOARDS_FILE },
    ports: context ?? testPorts,
    argv: ['node', 'ops', ...args],
  });
  for (const spy of spies) spy.mockRestore();
  const exitCode = process.exitCode ?? 0;
  process.exitCode = 0;
  return { stdout: stdoutLines.join('\n'), stderr: stderrLines.join('\n'), exitCode };
};
