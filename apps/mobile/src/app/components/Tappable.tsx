import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '../styles/metrics';
import { themedStyles } from '../styles/theme';

export type TappableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** A row is shaded while pressed; anything smaller fades. */
  feedback?: 'fade' | 'shade';
};

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export const Tappable = ({ style, feedback = 'fade', ...props }: TappableProps): ReactNode => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles[feedback], props.disabled && styles.disabled]}
    />
  );
};

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  fade: { opacity: 0.6 },
  shade: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));
