import type { configRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const configHandlers = (_context: Context): Partial<Handlers<typeof configRoutes>> => ({});
