import type { ReactNode } from 'react';

export const AlertHandling = (): ReactNode => null;
