import type { memoRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const memoHandlers = (_context: Context): Partial<Handlers<typeof memoRoutes>> => ({});
