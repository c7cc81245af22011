import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeadlineFormatter } from '../locales/useDeadlineFormatter';
import { AppText } from './AppText';
import { DeadlineBadge } from './DeadlineBadge';

export const DeadlineHeadline = ({ deadlineAt }: { deadlineAt: string }): ReactNode => {
  const { t } = useTranslation('saved');
  const formatDeadline = useDeadlineFormatter();
  return (
    <View style={styles.headline}>
      <DeadlineBadge deadlineAt={deadlineAt} />
      <AppText weight="semibold" style={styles.date}>
        {t('deadline.due', { deadline: formatDeadline(deadlineAt) })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 4 },
  date: { flexShrink: 1 },
});
