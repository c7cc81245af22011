import type { ReactNode } from 'react';

export const DetailScreen = (): ReactNode => null;
