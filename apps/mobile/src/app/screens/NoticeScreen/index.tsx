import type { ReactNode } from 'react';

export const NoticeScreen = (): ReactNode => null;
