import type { ReactNode } from 'react';

export const ClosingSoonStrip = (): ReactNode => null;
