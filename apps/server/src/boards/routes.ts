import type { boardRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const boardHandlers = (_context: Context): Partial<Handlers<typeof boardRoutes>> => ({});
