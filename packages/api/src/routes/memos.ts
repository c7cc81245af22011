import type { Route } from '../primitives';

export const memoRoutes = {} satisfies Record<string, Route>;
