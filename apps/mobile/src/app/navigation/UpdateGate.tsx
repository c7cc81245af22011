import type { ReactNode } from 'react';

export const UpdateGate = ({ children }: { children: ReactNode }): ReactNode => children;
