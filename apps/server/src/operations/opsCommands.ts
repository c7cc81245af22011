import type { Command } from 'commander';

import type { Context } from '../context';

/** Reads the settings and opens the database for one job. A command that needs neither never calls it. */
export type WithContext = <Result>(job: (context: Context) => Promise<Result>) => Promise<Result>;

/** Adds a feature's commands to `ops`. A thrown error's message is printed, and the exit code is 1. */
export type OpsCommands = (program: Command, withContext: WithContext) => void;
