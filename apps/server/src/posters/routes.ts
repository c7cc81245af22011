import { Router } from 'express';

import type { Context } from '../context';

export const imageRouter = (_context: Context): Router => Router();
