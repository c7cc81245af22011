import type { Announcement } from '@kkachi/api';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DeadlineHeadline } from '../../../components/DeadlineHeadline';
import { useMyDeadline } from '../../../queries/useMyDeadline';
import { useAccount } from '../../../stores/useAccount';
import { useSaveState } from '../../../stores/useSaveState';
import { radius } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';
import { CardAction } from './CardAction';
import { DeadlineNotes } from './DeadlineNotes';

export const DeadlineCard = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const { openDeadlineSheet, updateFields } = useAccount().saved;
  const { saved, applied, ownDeadlineAt } = useSaveState(announcement);
  const deadlineAt = useMyDeadline(announcement);
  const hasOwnDeadline = ownDeadlineAt !== null;
  const isSavedWithoutReminders = saved && (applied || deadlineAt === null);

  return (
    <View testID="deadline-card" style={styles.card}>
      {deadlineAt !== null && (
        <View style={styles.summary}>
          <DeadlineHeadline deadlineAt={deadlineAt} />
          <DeadlineNotes announcement={announcement} hasOwnDeadline={hasOwnDeadline} />
        </View>
      )}
      <View style={styles.actions}>
        <CardAction
          icon={hasOwnDeadline ? CalendarCog : CalendarPlus}
          label={t(hasOwnDeadline ? 'card.changeOwnDeadline' : 'card.setOwnDeadline')}
          onPress={() => openDeadlineSheet(announcement)}
        />
        {saved && (
          <CardAction
            role="checkbox"
            aria-checked={applied}
            icon={applied ? CircleCheck : Circle}
            label={t('applied')}
            highlighted={applied}
            onPress={() => updateFields(announcement, { applied: !applied })}
          />
        )}
      </View>
      {isSavedWithoutReminders && (
        <AppText kind="meta" color="secondaryText" style={styles.footnote}>
          {t(applied ? 'card.noRemindersApplied' : 'card.noRemindersWithoutDeadline')}
        </AppText>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  card: { paddingHorizontal: 14, borderRadius: radius.card, backgroundColor: colors.fill },
  summary: { gap: 8, paddingTop: 14, paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.divider },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
  footnote: { marginTop: -4, paddingBottom: 12 },
}));
