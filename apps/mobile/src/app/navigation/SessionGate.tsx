import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Magpie } from '../components/Magpie';
import { SignInScreen } from '../screens/SignInScreen';
import { useServices } from '../stores/useServices';
import { SignedInApp } from './SignedInApp';

/** A visitor sees only Sign-in. */
export const SessionGate = (): ReactNode => {
  const { session, ready } = useServices();
  const { account, isNew } = useStore(session.store);
  const [isReady, setReady] = useState(false);

  useEffect(() => void ready.then(() => setReady(true)), [ready]);

  // Carries on the launch screen until the keychain has answered.
  if (!isReady) {
    return (
      <View style={styles.launch}>
        <Magpie size={144} />
      </View>
    );
  }
  return account ? <SignedInApp key={account.token} account={account} isNew={isNew} /> : <SignInScreen />;
};

const styles = StyleSheet.create({ launch: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
