import type { savedRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const savedHandlers = (_context: Context): Partial<Handlers<typeof savedRoutes>> => ({});
