import type { announcementRoutes } from '@kkachi/api';

import type { Context } from '../context';
import type { Handlers } from '../http/handlers';

export const announcementHandlers = (_context: Context): Partial<Handlers<typeof announcementRoutes>> => ({});
