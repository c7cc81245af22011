import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { Bone, Skeleton } from '../Skeleton';

const TITLE_WIDTHS = ['88%', '64%', '94%', '72%', '82%', '58%', '90%', '68%'] as const;

export const SkeletonRows = ({ count = TITLE_WIDTHS.length }: { count?: number }): ReactNode => {
  const styles = useStyles();
  return (
    <Skeleton>
      {TITLE_WIDTHS.slice(0, count).map((width) => (
        <View key={width} style={styles.row}>
          <Bone width={120} height={13} />
          <Bone width={width} height={17} />
          <View style={styles.tags}>
            <Bone width={36} height={22} />
            <Bone width={44} height={22} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
};

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 9,
    marginHorizontal: SIDE_MARGIN,
    paddingTop: 15,
    paddingBottom: 12,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tags: { flexDirection: 'row', gap: 6 },
}));
