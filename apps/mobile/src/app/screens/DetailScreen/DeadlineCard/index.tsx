import type { Announcement } from '@kkachi/api';
import type { ReactNode } from 'react';

export const DeadlineCard = (_props: { announcement: Announcement }): ReactNode => null;
