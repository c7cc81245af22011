import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';

import { radius } from '../styles/metrics';
import { themedStyles } from '../styles/theme';

/** Stands where content is loading, made of bones in that content's shape. */
export const Skeleton = ({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={[styles.skeleton, style]}>
      {children}
    </View>
  );
};

export const Bone = ({ width, height }: { width: DimensionValue; height: number }): ReactNode => (
  <View style={[useStyles().bone, { width, height }]} />
);

const useStyles = themedStyles((colors) => ({
  skeleton: { flexShrink: 1, overflow: 'hidden' },
  bone: { borderRadius: radius.badge, backgroundColor: colors.pressed },
}));
