import type { alertRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const alertHandlers = (_context: Context): Partial<Handlers<typeof alertRoutes>> => ({});
