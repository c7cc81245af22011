import type { KstDay } from '@kkachi/rules';
import { memo, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { useDateText } from '../../../locales/useDateText';
import { SIDE_MARGIN } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';

export const DayHeading = memo(function DayHeading({ day, stuck }: { day: KstDay; stuck: boolean }): ReactNode {
  const styles = useStyles();
  const dateText = useDateText();
  return (
    <AppText
      role="heading"
      // The stuck heading repeats one that stands in the list.
      aria-hidden={stuck}
      testID={stuck ? 'stuck-heading' : undefined}
      kind="meta"
      weight="semibold"
      color="secondaryText"
      style={styles.heading}
    >
      {dateText.nearDay(day) ?? dateText.dayAndWeekday(day)}
    </AppText>
  );
});

const useStyles = themedStyles((colors) => ({
  heading: { paddingHorizontal: SIDE_MARGIN, paddingTop: 10, paddingBottom: 4, backgroundColor: colors.background },
}));
