import type { SignInPorts } from '../../repositories/signInPorts';

export const createPhoneSignInPorts = (): SignInPorts => ({});
