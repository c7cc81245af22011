import type { Announcement } from '@kkachi/api';
import { daysBetween, type KstDay, urgencyOf } from '@kkachi/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateText } from '../../locales/useDateText';
import { useToday } from '../../stores/useToday';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';
import { DeadlineMarkers } from './DeadlineMarkers';

export const DAY_CELL_HEIGHT = 46;
/** Larger two-digit days touch their neighbours on a 320 pt screen. */
const MAX_GRID_FONT_SCALE = 1.6;

type Props = { day: KstDay; items: Announcement[]; selected: boolean; disabled: boolean; onPress: () => void };

export const DayCell = ({ day, items, selected, disabled, onPress }: Props): ReactNode => {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const dateText = useDateText();
  const today = useToday();
  const isToday = day === today;
  const appliedCount = items.filter((item) => item.applied).length;

  const labelParts = [
    dateText.dayAndWeekday(day),
    isToday && t('common:date.today'),
    items.length > 0 && t('deadlineCount', { count: items.length }),
    appliedCount > 0 && t('appliedCount', { appliedCount }),
  ];
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={disabled}
      style={styles.cell}
      onPress={onPress}
    >
      <View style={[styles.tile, isToday && styles.today, selected && styles.selected]}>
        <AppText
          weight={selected || isToday || items.length > 0 ? 'semibold' : 'regular'}
          color={selected ? 'onAccent' : unselectedColor}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {Number(day.slice(-2))}
        </AppText>
        <DeadlineMarkers
          urgency={urgencyOf(daysBetween(today, day))}
          outstandingCount={items.length - appliedCount}
          hasApplied={appliedCount > 0}
          selected={selected}
        />
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  cell: { flexGrow: 1, minHeight: DAY_CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  tile: {
    overflow: 'hidden',
    minWidth: 40,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingTop: 8,
    paddingBottom: 2,
    borderRadius: radius.card,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
}));
