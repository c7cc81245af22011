import type { Urgency } from '@kkachi/rules';
import { range } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '../../styles/metrics';
import { themedStyles, useColors } from '../../styles/theme';

const MAX_DOT_COUNT = 3;
const CHECK_SIZE = 11;

type Props = { urgency: Urgency; outstandingCount: number; hasApplied: boolean };

/** A dot for each deadline that is not marked Applied, and one check mark for those that are. */
export const DeadlineMarkers = ({ urgency, outstandingCount, hasApplied }: Props): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.markers}>
      {range(Math.min(outstandingCount, MAX_DOT_COUNT)).map((index) => (
        <View key={index} testID="deadline-dot" style={[styles.dot, styles[urgency]]} />
      ))}
      {hasApplied && <Check aria-hidden size={CHECK_SIZE} strokeWidth={4} color={colors.accent} />}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  markers: { height: CHECK_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  closed: { backgroundColor: colors.idleIcon },
  urgent: { backgroundColor: colors.urgent },
  soon: { backgroundColor: colors.soonDot },
  later: { backgroundColor: colors.accent },
}));
