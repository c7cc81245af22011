import type { ReactNode } from 'react';

export const LicencesScreen = (): ReactNode => null;
