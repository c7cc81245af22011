import type { OpsCommands } from '../../operations/opsCommands';

export const extractionCommands: OpsCommands = () => {};
