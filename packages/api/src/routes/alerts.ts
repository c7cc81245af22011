import type { Route } from '../primitives';

export const alertRoutes = {} satisfies Record<string, Route>;
