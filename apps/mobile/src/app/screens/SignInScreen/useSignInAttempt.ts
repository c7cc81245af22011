import type { Provider } from '@kkachi/api';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../stores/useServices';

type SignInAttempt = { busyWith: Provider | null; failed: boolean; start: (provider: Provider) => void };

export const useSignInAttempt = (): SignInAttempt => {
  const { access } = useServices();
  const [busyWith, setBusyWith] = useState<Provider | null>(null);
  const [failed, setFailed] = useState(false);

  // `authorize` never settles if the student abandons the provider's app or dismisses iOS's prompt to open it.
  // The buttons therefore unlock whenever the app loses focus.
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => state !== 'active' && setBusyWith(null));
    return () => appState.remove();
  }, []);

  const start = (provider: Provider): void => {
    if (busyWith) return;
    setFailed(false);
    setBusyWith(provider);
    void access
      .signIn(provider, () => setBusyWith(provider))
      .catch(() => setFailed(true))
      .finally(() => setBusyWith(null));
  };

  return { busyWith, failed, start };
};
