import { daysLeft, urgencyOf } from '@kkachi/rules';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dDayText } from '../../entities/dDayText';
import { useToday } from '../stores/useToday';
import { radius } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';

const INKS = { closed: 'secondaryText', urgent: 'onUrgent', soon: 'onSoon', later: 'accent' } as const;

/** What a screen reader says in place of "D-2". */
export const spokenCountdown = (t: TFunction, days: number): string => {
  if (days < 0) return t('badge.closed');
  return days === 0 ? t('badge.closesToday') : t('badge.closesIn', { count: days });
};

export const DeadlineBadge = ({ deadlineAt }: { deadlineAt: string }): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = daysLeft(deadlineAt, useToday());
  const urgency = urgencyOf(days);

  return (
    <AppText
      role="img"
      aria-label={spokenCountdown(t, days)}
      kind="badge"
      weight={urgency === 'closed' ? 'medium' : 'bold'}
      color={INKS[urgency]}
      style={[styles.badge, styles[urgency]]}
    >
      {urgency === 'closed' ? t('badge.closed') : dDayText(days)}
    </AppText>
  );
};

const useStyles = themedStyles((colors) => ({
  badge: { overflow: 'hidden', paddingHorizontal: 7, paddingVertical: 3, borderRadius: radius.badge },
  closed: { paddingHorizontal: 6, paddingVertical: 2, borderWidth: 1, borderColor: colors.idleIcon },
  urgent: { backgroundColor: colors.urgent },
  soon: { backgroundColor: colors.soon },
  later: { backgroundColor: colors.accentTint },
}));
