import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIDE_MARGIN } from '../styles/metrics';
import { themedStyles } from '../styles/theme';

/** Holds a screen's main action above the home bar. */
export const FootBar = ({ children }: { children: ReactNode }): ReactNode => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 12) }]}>{children}</View>;
};

const useStyles = themedStyles((colors) => ({
  bar: { paddingTop: 12, paddingHorizontal: SIDE_MARGIN, borderTopWidth: 1, borderColor: colors.divider },
}));
