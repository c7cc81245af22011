import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_MS, radius } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { LabelWithValue } from './LabelWithValue';
import { Tappable, type TappableProps } from './Tappable';

const KNOB = 24;
const TRAVEL = 18;

type Props = TappableProps & { label: string; on: boolean; status?: string; onChange: (on: boolean) => void };

/** The whole row is the switch. */
export const SwitchRow = ({ label, on, status, onChange, style, ...props }: Props): ReactNode => {
  const styles = useStyles();
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(on ? TRAVEL : 0, { duration: MOTION_MS }) }],
  }));

  return (
    <Tappable
      role="switch"
      aria-checked={on}
      feedback="shade"
      {...props}
      style={[styles.row, style]}
      onPress={() => onChange(!on)}
    >
      <LabelWithValue label={label} value={status} />
      <View style={[styles.track, on && styles.on]}>
        <Animated.View style={[styles.knob, sliding]} />
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  track: { width: KNOB + TRAVEL + 4, padding: 2, borderRadius: radius.pill, backgroundColor: colors.idleIcon },
  on: { backgroundColor: colors.accent },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill, backgroundColor: colors.knob },
}));
