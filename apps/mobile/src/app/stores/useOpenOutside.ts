import { useCallback } from 'react';

import { encodedOnce, mayLeaveApp } from '../../entities/addresses';
import { useServices } from './useServices';

/** Hands a web address, an e-mail address or a phone number to the system, and says so when nothing takes it. */
export const useOpenOutside = (): ((url: string) => void) => {
  const { ports, toasts, i18n } = useServices();
  return useCallback(
    (url) => {
      const refuse = (): void => toasts.show({ message: i18n.t('detail:cannotOpen') });
      if (mayLeaveApp(url)) ports.device.openUrl(encodedOnce(url)).catch(refuse);
      else refuse();
    },
    [ports, toasts, i18n],
  );
};
