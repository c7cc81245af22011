import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Bone, Skeleton } from '../../components/Skeleton';
import { SIDE_MARGIN } from '../../styles/metrics';

export const BodyBones = (): ReactNode => (
  <View style={styles.lines}>
    <Bone width="100%" height={16} />
    <Bone width="92%" height={16} />
    <Bone width="96%" height={16} />
    <Bone width="58%" height={16} />
  </View>
);

export const ArticleSkeleton = (): ReactNode => (
  <Skeleton style={styles.article}>
    <View style={styles.lines}>
      <Bone width={150} height={14} />
      <Bone width="94%" height={22} />
      <Bone width="52%" height={22} />
    </View>
    <Bone width="100%" height={72} />
    <BodyBones />
  </Skeleton>
);

const styles = StyleSheet.create({ article: { gap: 20, padding: SIDE_MARGIN }, lines: { gap: 10 } });
