import type { ReactNode } from 'react';

export const OriginalScreen = (): ReactNode => null;
