import type { ReadingPorts } from '@kkachi/mobile/repositories/readingPorts.ts';

import type { StandIn } from '../standIn';

export const readingStandIn: StandIn<ReadingPorts> = () => ({ ports: {} });
