import { Command } from 'commander';

import { collectorCommands } from '../collector/commands';
import { parseCommand } from '../collector/engines/commands';
import { extractionCommands } from '../collector/extraction/commands';
import { configCommands } from '../config/commands';
import { openContext } from '../context';
import { explainFailure } from '../explainFailure';
import { ocrCommands } from '../ocr/commands';
import type { ServerPorts } from '../ports';
import { type Environment, readSettings } from '../settings';
import type { WithContext } from './opsCommands';

type OpsRun = { environment: Environment; ports: ServerPorts; argv: string[] };

export const runOps = async ({ environment, ports, argv }: OpsRun): Promise<void> => {
  const withContext: WithContext = async (job, work = []) => {
    const context = await openContext(readSettings({ ...environment, LOG_LEVEL: 'error' }, work), ports);
    return job(context).finally(context.close);
  };

  const program = new Command('ops').description("Kkachi's operator commands");
  for (const addCommands of [collectorCommands, parseCommand, extractionCommands, ocrCommands, configCommands]) {
    addCommands(program, withContext);
  }
  try {
    await program.parseAsync(argv);
  } catch (error) {
    console.error(explainFailure(error));
    process.exitCode = 1;
  }
};
