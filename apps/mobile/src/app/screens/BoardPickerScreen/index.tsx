import type { ReactNode } from 'react';

export const BoardPickerScreen = (): ReactNode => null;
