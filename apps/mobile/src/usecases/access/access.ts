import type { Session } from '../account/session';
import type { BaseServices } from '../baseServices';

export type Access = object;

export const createAccess = (_base: BaseServices, _session: Session): Access => ({});
