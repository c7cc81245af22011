import type { OpsCommands } from '../operations/opsCommands';

export const configCommands: OpsCommands = () => {};
