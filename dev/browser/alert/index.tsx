import type { AlertPorts } from '@kkachi/mobile/repositories/alertPorts.ts';

import type { StandIn } from '../standIn';

export const alertStandIn: StandIn<AlertPorts> = () => ({ ports: {} });
