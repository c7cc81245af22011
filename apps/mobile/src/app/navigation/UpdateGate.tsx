import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { UpdateScreen } from '../screens/UpdateScreen';
import { useServices } from '../stores/useServices';

/** The app never waits for the check: it runs until the server says that it is too old. */
export const UpdateGate = ({ children }: { children: ReactNode }): ReactNode => {
  const { remoteConfig } = useServices();
  const { requiredVersion } = useStore(remoteConfig.update);

  useEffect(() => remoteConfig.watch(), [remoteConfig]);

  return requiredVersion ? <UpdateScreen requiredVersion={requiredVersion} /> : children;
};
