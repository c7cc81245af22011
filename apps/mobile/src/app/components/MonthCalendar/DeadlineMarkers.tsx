import type { Urgency } from '@kkachi/rules';
import { range } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../styles/metrics';
import type { ColorRole } from '../../styles/palette';
import { useColors } from '../../styles/theme';

const MAX_MARKER_COUNT = 3;
const CHECK_SIZE = 10;
const DOT_COLORS: Record<Urgency, ColorRole> = {
  closed: 'idleIcon',
  urgent: 'urgent',
  soon: 'soonDot',
  later: 'accent',
};

type Props = { urgency: Urgency; outstandingCount: number; hasApplied: boolean; selected: boolean };

/** A dot for each deadline that is not marked Applied, and one check mark for those that are. */
export const DeadlineMarkers = ({ urgency, outstandingCount, hasApplied, selected }: Props): ReactNode => {
  const colors = useColors();
  const dotColor = colors[selected ? 'onAccent' : DOT_COLORS[urgency]];
  const checkColor = colors[selected ? 'onAccent' : 'accent'];
  const dotCount = Math.min(outstandingCount, hasApplied ? MAX_MARKER_COUNT - 1 : MAX_MARKER_COUNT);

  return (
    <View style={styles.markers}>
      {range(dotCount).map((index) => (
        <View key={index} testID="deadline-dot" style={[styles.dot, { backgroundColor: dotColor }]} />
      ))}
      {hasApplied && <Check aria-hidden size={CHECK_SIZE} strokeWidth={4} color={checkColor} />}
    </View>
  );
};

const styles = StyleSheet.create({
  markers: { height: CHECK_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: -2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
