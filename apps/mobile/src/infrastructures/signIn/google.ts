import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { SignInProvider } from '../../repositories/signInPorts';

export type GoogleIds = { webClientId: string; iosClientId: string };

export const createGoogleSignIn = (ids: GoogleIds): SignInProvider => {
  GoogleSignin.configure(ids);
  return {
    authorize: async () => {
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') return null;
      if (!data.idToken) throw new Error('Google gave no ID token. Check the web client id');
      return { token: data.idToken };
    },
    signOut: GoogleSignin.signOut,
    unlink: GoogleSignin.revokeAccess,
  };
};
