import type { ReadingPorts } from '../../repositories/readingPorts';

export const createPhoneReadingPorts = (): ReadingPorts => ({});
