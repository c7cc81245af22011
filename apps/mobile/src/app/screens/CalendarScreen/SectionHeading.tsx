import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SIDE_MARGIN } from '../../styles/metrics';

export const SectionHeading = ({ title }: { title: string }): ReactNode => (
  <AppText role="heading" kind="label" weight="bold" style={styles.heading}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({ heading: { paddingHorizontal: SIDE_MARGIN, paddingTop: 18 } });
