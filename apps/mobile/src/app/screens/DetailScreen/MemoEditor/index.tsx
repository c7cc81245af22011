import type { Announcement } from '@kkachi/api';
import type { ReactNode } from 'react';

export const MemoEditor = (_props: { announcement: Announcement }): ReactNode => null;
