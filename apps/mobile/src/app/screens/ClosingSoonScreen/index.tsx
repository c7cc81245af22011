import type { ReactNode } from 'react';

export const ClosingSoonScreen = (): ReactNode => null;
