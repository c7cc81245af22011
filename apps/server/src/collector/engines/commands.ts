import type { OpsCommands } from '../../operations/opsCommands';

export const parseCommand: OpsCommands = () => {};
