import type { ReactNode } from 'react';

export const FeedScreen = (): ReactNode => null;
