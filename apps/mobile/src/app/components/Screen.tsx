import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { themedStyles } from '../styles/theme';

type Props = { children: ReactNode; /** The grey behind cards. */ onGround?: boolean };

/** A screen's root. Edge to edge, neither system makes room for the keyboard, so this does. */
export const Screen = ({ children, onGround }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, onGround && styles.ground]}>
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  ground: { backgroundColor: colors.ground },
}));
