import type { Announcement } from '@kkachi/api';
import { kstDay } from '@kkachi/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createOwnDeadline } from '../../../entities/savedItems';
import { useAccount } from '../../stores/useAccount';
import { useOnline } from '../../stores/useOnline';
import { useSaveState } from '../../stores/useSaveState';
import { SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { DeadlineHeadline } from '../DeadlineHeadline';
import { Sheet } from '../Sheet';
import { DayPicker } from './DayPicker';

/** Mounted once above the navigator, because the toast of any list can open it. */
export const OwnDeadlineSheet = (): ReactNode => {
  const { announcement, open } = useStore(useAccount().saved.deadlineSheet);
  return announcement && <OwnDeadlineForm key={announcement.id} announcement={announcement} open={open} />;
};

const OwnDeadlineForm = ({ announcement, open }: { announcement: Announcement; open: boolean }): ReactNode => {
  const { t } = useTranslation('saved');
  const styles = useStyles();
  const online = useOnline();
  const { updateFields, closeDeadlineSheet } = useAccount().saved;
  const { saved, ownDeadlineAt } = useSaveState(announcement);
  const [draftDeadlineAt, setDraftDeadlineAt] = useState<string | null>(null);
  const selectedDeadlineAt = draftDeadlineAt ?? ownDeadlineAt;

  const closeSheet = (): void => {
    setDraftDeadlineAt(null);
    closeDeadlineSheet();
  };
  const submitDeadline = (deadlineAt: string | null): void => {
    updateFields(announcement, { ownDeadlineAt: deadlineAt });
    closeSheet();
  };
  const onlineHint = t(saved ? 'sheet.hint' : 'sheet.hintAlsoSaves');

  return (
    <Sheet
      open={open}
      title={t('sheet.title')}
      applyDisabled={!online || selectedDeadlineAt === null}
      onApply={() => submitDeadline(selectedDeadlineAt)}
      onClose={closeSheet}
    >
      <DayPicker
        announcement={announcement}
        selectedDay={selectedDeadlineAt === null ? undefined : kstDay(selectedDeadlineAt)}
        onSelectDay={(day) => setDraftDeadlineAt(createOwnDeadline(day, announcement.deadlineAt))}
      />
      <View style={styles.summary}>
        {selectedDeadlineAt === null ? (
          <AppText weight="semibold">{t('sheet.chooseDay')}</AppText>
        ) : (
          <DeadlineHeadline deadlineAt={selectedDeadlineAt} />
        )}
        <AppText kind="meta" color="secondaryText">
          {online ? onlineHint : t('sheet.offline')}
        </AppText>
        {ownDeadlineAt !== null && (
          <ActionButton
            look="quiet"
            label={t('sheet.clear')}
            disabled={!online}
            style={styles.clearButton}
            onPress={() => submitDeadline(null)}
          />
        )}
      </View>
    </Sheet>
  );
};

const useStyles = themedStyles((colors) => ({
  summary: {
    gap: 6,
    marginHorizontal: SIDE_MARGIN,
    marginTop: 4,
    paddingTop: 16,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  clearButton: { marginTop: 10 },
}));
