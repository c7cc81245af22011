import type { ReactNode } from 'react';

export const PosterViewerScreen = (): ReactNode => null;
