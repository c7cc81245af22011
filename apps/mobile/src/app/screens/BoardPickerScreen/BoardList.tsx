import type { Board } from '@kkachi/api';
import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MascotMessage } from '../../components/MascotMessage';
import { Tappable } from '../../components/Tappable';
import { useFollows } from '../../stores/useFollows';
import { SIDE_MARGIN } from '../../styles/metrics';
import { BoardRow } from './BoardRow';
import { BROWSING, pickerEntries, type PickerEntry, type PickerView } from './pickerEntries';

type Props = { boards: Board[]; view: PickerView; onChangeView: (changes: Partial<PickerView>) => void };

export const BoardList = ({ boards, view, onChangeView }: Props): ReactNode => {
  const { t, i18n } = useTranslation('boards');
  const follows = useFollows();
  const entries = useMemo(() => pickerEntries(boards, view, t, i18n.language), [boards, view, t, i18n.language]);

  if (entries.length === 0) {
    const browse = { label: t('browse'), onPress: () => onChangeView(BROWSING) };
    return view.query.trim() === '' ? (
      <MascotMessage title={t('noneHere')} />
    ) : (
      <MascotMessage title={t('noMatch')} hint={t('noMatchHint')} action={browse} />
    );
  }

  const renderEntry = (entry: PickerEntry): ReactElement => {
    switch (entry.kind) {
      case 'board':
        return <BoardRow board={entry.board} namesParent={entry.namesParent} followed={follows(entry.board)} />;
      case 'heading':
        return (
          <AppText role="heading" kind="meta" weight="semibold" color="secondaryText" style={styles.heading}>
            {entry.label}
          </AppText>
        );
      case 'graduateFold':
        return (
          <Tappable
            feedback="shade"
            aria-expanded={view.graduateOpen}
            style={styles.fold}
            onPress={() => onChangeView({ graduateOpen: !view.graduateOpen })}
          >
            <AppText weight="medium" color="secondaryText" style={styles.foldLabel}>
              {t('graduate', { count: entry.count })}
            </AppText>
            <Icon of={view.graduateOpen ? ChevronUp : ChevronDown} size={20} color="idleIcon" />
          </Tappable>
        );
    }
  };

  return (
    <FlashList
      key={[view.query, view.category, view.chosenIds !== null].join()}
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      getItemType={(entry) => entry.kind}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SIDE_MARGIN, paddingTop: 14 },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SIDE_MARGIN,
    paddingRight: SIDE_MARGIN + 4,
    paddingVertical: 16,
  },
  foldLabel: { flex: 1 },
});
