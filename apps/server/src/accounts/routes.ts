import type { accountRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const accountHandlers = (_context: Context): Partial<Handlers<typeof accountRoutes>> => ({});
