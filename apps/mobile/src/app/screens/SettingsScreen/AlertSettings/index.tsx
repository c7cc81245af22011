import type { ReactNode } from 'react';

import { PermissionBanner } from '../../../components/PermissionBanner';
import { DeadlineAlertsCard } from './DeadlineAlertsCard';
import { NewPostAlertsCard } from './NewPostAlertsCard';

export const AlertSettings = (): ReactNode => (
  <>
    <PermissionBanner channel="deadlines" />
    <DeadlineAlertsCard />
    <NewPostAlertsCard />
  </>
);
