import type { Announcement } from '@kkachi/api';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useDeadlineFormatter } from '../../../locales/useDeadlineFormatter';

type Props = { announcement: Announcement; hasOwnDeadline: boolean };

/** Where the deadline came from, so that the student can verify it. */
export const DeadlineNotes = ({ announcement, hasOwnDeadline }: Props): ReactNode => {
  const { deadlineAt, previousDeadlineAt, deadlineSource, deadlineEvidence } = announcement;
  const { t } = useTranslation('saved');
  const formatDeadline = useDeadlineFormatter();

  const quotation = deadlineEvidence === null ? '' : ` “${deadlineEvidence}”`;
  const notes = compact([
    hasOwnDeadline && t('card.setByYou'),
    hasOwnDeadline && deadlineAt && t('card.statedDeadline', { deadline: formatDeadline(deadlineAt) }),
    deadlineSource && t(`card.source.${deadlineSource}`) + quotation,
  ]);

  return (
    <View style={styles.notes}>
      {previousDeadlineAt !== null && deadlineAt !== null && (
        <AppText kind="meta" weight="medium">
          {t('card.moved', { previous: formatDeadline(previousDeadlineAt), current: formatDeadline(deadlineAt) })}
        </AppText>
      )}
      {notes.map((note) => (
        <AppText key={note} kind="meta" color="secondaryText">
          {note}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ notes: { gap: 4 } });
