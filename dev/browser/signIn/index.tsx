import type { SignInPorts } from '@kkachi/mobile/repositories/signInPorts.ts';

import type { StandIn } from '../standIn';

export const signInStandIn: StandIn<SignInPorts> = () => ({ ports: {} });
