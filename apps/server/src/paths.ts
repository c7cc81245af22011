import { join } from 'node:path';

// This file and the built bundle both sit one folder below the package.
export const MIGRATIONS_FOLDER = join(import.meta.dirname, '../migrations');
