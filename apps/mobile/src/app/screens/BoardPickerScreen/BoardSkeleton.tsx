import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bone, Skeleton } from '../../components/Skeleton';
import { SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';

const NAME_WIDTHS = [120, 170, 96, 140, 110, 156, 88, 132];

export const BoardSkeleton = (): ReactNode => {
  const styles = useStyles();
  return (
    <Skeleton>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Bone width={width} height={17} />
          <Bone width={76} height={13} />
        </View>
      ))}
    </Skeleton>
  );
};

const useStyles = themedStyles((colors) => ({
  row: {
    gap: 6,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 13,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
