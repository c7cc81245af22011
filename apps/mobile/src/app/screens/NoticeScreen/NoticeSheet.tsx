import type { ReactNode } from 'react';

export const NoticeSheet = (_props: { open: boolean; onClose: () => void }): ReactNode => null;
