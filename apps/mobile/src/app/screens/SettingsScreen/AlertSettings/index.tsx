import type { ReactNode } from 'react';

export const AlertSettings = (): ReactNode => null;
