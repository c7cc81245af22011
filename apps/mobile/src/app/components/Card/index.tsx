import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';

type Props = { heading?: string; footnote?: string; children: ReactNode };

/** A rounded group of rows on the grey ground, with a hairline between each two. */
export const Card = ({ heading, footnote, children }: Props): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading !== undefined && (
        <AppText role="heading" kind="meta" weight="semibold" color="secondaryText" style={styles.aside}>
          {heading}
        </AppText>
      )}
      <View style={styles.card}>
        <View style={styles.rows}>{Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}</View>
      </View>
      {footnote !== undefined && (
        <AppText kind="meta" color="secondaryText" style={styles.aside}>
          {footnote}
        </AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  group: { gap: 6 },
  aside: { paddingHorizontal: 16 },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
  // Lifts the first row's line out of sight.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderColor: colors.divider },
}));
