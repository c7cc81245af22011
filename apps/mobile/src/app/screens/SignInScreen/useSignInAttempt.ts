import type { Provider } from '@kkachi/api';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../stores/useServices';

type SignInAttempt = { busyWith: Provider | null; failed: boolean; start: (provider: Provider) => void };

export const useSignInAttempt = (): SignInAttempt => {
  const { access } = useServices();
  const [busyWith, setBusyWith] = useState<Provider | null>(null);
  const [failed, setFailed] = useState(false);

  // A provider's app that is left by the app switcher never answers, and the buttons must not wait for it.
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => state === 'background' && setBusyWith(null));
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
