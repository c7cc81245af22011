import type { SignInPorts } from '@kkachi/mobile/repositories/signInPorts.ts';

import { createTestLogins } from '../../logins/createTestLogins';
import type { StandIn } from '../standIn';

const LAST_LOGIN_KEY = 'lastTestLogin';

export const signInStandIn: StandIn<SignInPorts> = ({ devUrl }) =>
  createTestLogins(devUrl, {
    lastName: localStorage.getItem(LAST_LOGIN_KEY) ?? undefined,
    remember: (name) => localStorage.setItem(LAST_LOGIN_KEY, name),
  });
