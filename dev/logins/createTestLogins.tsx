import type { Provider } from '@kkachi/api';
import { SchemeContext } from '@kkachi/mobile/app/styles/theme.ts';
import type { SignInPorts, SignInProvider } from '@kkachi/mobile/repositories/signInPorts.ts';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';

import { fetchTestCredential } from './credential';
import { LoginChooser, type LoginChooserProps } from './LoginChooser';

/** Where the last name is kept between runs. Without one, it lasts for this run. */
type Memory = { lastName?: string; remember?: (name: string) => void };

/** Sign-in ports that open a chooser of test logins where a phone would open the provider. */
export const createTestLogins = (
  devUrl: string,
  { lastName, remember }: Memory = {},
): { ports: SignInPorts; overlay: ReactNode } => {
  const usePrompt = create<{ prompt: LoginChooserProps | null }>(() => ({ prompt: null }));

  const standInFor = (provider: Provider): SignInProvider => ({
    authorize: async () => {
      const name = await new Promise<string | null>((onChoose, reject) => {
        const onFail = (): void => reject(new Error('The test login was told to fail'));
        usePrompt.setState({ prompt: { provider, lastName, onChoose, onFail } });
      }).finally(() => usePrompt.setState({ prompt: null }));
      if (name === null) return null;
      lastName = name;
      remember?.(name);
      return fetchTestCredential(devUrl, provider, name);
    },
  });

  const Overlay = (): ReactNode => {
    const { prompt } = usePrompt();
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return <SchemeContext value={scheme}>{prompt && <LoginChooser {...prompt} />}</SchemeContext>;
  };

  const signInProviders = {
    kakao: standInFor('kakao'),
    naver: standInFor('naver'),
    google: standInFor('google'),
    apple: standInFor('apple'),
  };
  return { ports: { signInProviders }, overlay: <Overlay /> };
};
