import type { readRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const readHandlers = (_context: Context): Partial<Handlers<typeof readRoutes>> => ({});
