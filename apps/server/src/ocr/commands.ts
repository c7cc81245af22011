import type { OpsCommands } from '../operations/opsCommands';

export const ocrCommands: OpsCommands = () => {};
