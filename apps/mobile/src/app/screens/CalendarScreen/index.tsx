import type { ReactNode } from 'react';

export const CalendarScreen = (): ReactNode => null;
