import type { Announcement } from '@kkachi/api';
import { normalizeMemoText } from '@kkachi/rules';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findQueuedEdit, selectMemoStatus, selectMemoText } from '../../../../entities/memoState';
import { useAccount } from '../../../stores/useAccount';
import { useOnline } from '../../../stores/useOnline';
import { MemoField } from './MemoField';
import { useFlushOnExit } from './useFlushOnExit';
import { VersionCard } from './VersionCard';

export const MemoEditor = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { t } = useTranslation('memos');
  const { memos } = useAccount();
  const online = useOnline();
  const state = useStore(memos.store);
  // From the first keystroke until blur the field shows only `draft`, so no sync interrupts typing or IME composition.
  const [draft, setDraft] = useState<string | null>(null);
  useFlushOnExit();

  const storedText = selectMemoText(state, announcement.id);
  // A queued edit that differs from `draft` is the student's own restore or undo, which does replace it.
  if (draft !== null && draft !== storedText && findQueuedEdit(state, announcement.id)) setDraft(null);
  const hasRemoteChange = draft !== null && normalizeMemoText(draft) !== normalizeMemoText(storedText);
  const conflicts = state.conflicts.filter((conflict) => conflict.announcementId === announcement.id);

  const handleChangeText = (text: string): void => {
    setDraft(text);
    memos.editMemo(announcement, text);
  };

  const handleBlur = (): void => {
    setDraft(null);
    void memos.flush();
  };

  return (
    <View style={styles.editor}>
      {hasRemoteChange ? (
        <VersionCard
          title={t('remoteChange.title')}
          text={storedText}
          applyLabel={t('remoteChange.apply')}
          onApply={() => setDraft(null)}
        />
      ) : (
        conflicts.map((conflict) => (
          <VersionCard
            key={conflict.updatedAt}
            title={t('conflict.title')}
            text={conflict.text}
            applyLabel={t('conflict.restore')}
            onApply={() => memos.restoreConflict(conflict)}
            onDiscard={() => memos.discardConflict(conflict)}
          />
        ))
      )}
      <MemoField
        text={draft ?? storedText}
        status={hasRemoteChange ? null : selectMemoStatus(state, announcement.id, online)}
        editable={state.restored}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
      />
    </View>
  );
};

const styles = StyleSheet.create({ editor: { gap: 8 } });
