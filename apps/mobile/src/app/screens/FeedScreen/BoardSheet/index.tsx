import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFollowedBoards } from '../../../queries/useBoards';
import { useAccount } from '../../../stores/useAccount';
import { SIDE_MARGIN } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';
import { BoardOption } from './BoardOption';

export const BoardSheet = ({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode => {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const navigation = useNavigation();
  const { feed, reads } = useAccount();
  const unreadOnly = useStore(feed.filter, (filter) => filter.unreadOnly);
  const boards = useFollowedBoards().data ?? [];

  // The counts then take in the posts that wait behind the pill.
  useEffect(() => void (open && reads.refresh()), [open, reads]);

  const editBoards = (): void => {
    onClose();
    navigation.navigate('BoardPicker');
  };

  return (
    <Sheet open={open} title={t('myBoards')} onClose={onClose}>
      <SwitchRow
        label={t('unreadOnly')}
        on={unreadOnly}
        style={styles.unreadOnly}
        onChange={(on) => feed.filter.setState({ unreadOnly: on })}
      />
      <BoardOption onChosen={onClose} />
      {boards.map((board) => (
        <BoardOption key={board.id} board={board} onChosen={onClose} />
      ))}
      <ActionButton look="outlined" label={t('editBoards')} style={styles.edit} onPress={editBoards} />
    </Sheet>
  );
};

const useStyles = themedStyles((colors) => ({
  unreadOnly: { paddingHorizontal: SIDE_MARGIN, borderBottomWidth: 1, borderColor: colors.divider },
  edit: { marginTop: 12, marginHorizontal: SIDE_MARGIN },
}));
