import type { ReactNode } from 'react';

export const NewPostAlertsScreen = (): ReactNode => null;
