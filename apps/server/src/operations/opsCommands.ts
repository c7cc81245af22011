import type { Command } from 'commander';

import type { Context } from '../context';
import type { Work } from '../settings';

/** Opens the database for one job, after checking the settings that `work` needs. A command that needs none never calls it. */
export type WithContext = <Result>(job: (context: Context) => Promise<Result>, work?: Work[]) => Promise<Result>;

/** Adds a feature's commands to `ops`. A thrown error's message is printed, and the exit code is 1. */
export type OpsCommands = (program: Command, withContext: WithContext) => void;
