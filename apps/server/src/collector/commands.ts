import type { OpsCommands } from '../operations/opsCommands';

export const collectorCommands: OpsCommands = () => {};
