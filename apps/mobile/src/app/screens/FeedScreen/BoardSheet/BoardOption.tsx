import type { Board } from '@kkachi/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { localName } from '../../../../entities/localName';
import { unreadCount } from '../../../../entities/readState';
import { AppText } from '../../../components/AppText';
import { OptionRow } from '../../../components/OptionRow';
import { useAccount } from '../../../stores/useAccount';
import { radius } from '../../../styles/metrics';
import { themedStyles } from '../../../styles/theme';

const MOST_COUNTED = 99;

/** Without a board, it stands for all of them. */
export const BoardOption = ({ board, onChosen }: { board?: Board; onChosen: () => void }): ReactNode => {
  const { t, i18n } = useTranslation(['feed', 'boards']);
  const styles = useStyles();
  const { feed, reads } = useAccount();
  const boardId = board?.id ?? null;
  const checked = useStore(feed.filter, (filter) => filter.boardId === boardId);
  const count = useStore(reads.store, (state) => unreadCount(state, boardId));

  const name = board ? localName(i18n.language, board.name, board.nameEn) : t('allBoards');
  const trouble = board?.active === false ? t('boards:inactive') : board?.stale ? t('stale') : undefined;
  const choose = (): void => {
    feed.filter.setState({ boardId });
    onChosen();
  };

  return (
    <OptionRow
      role="radio"
      aria-label={[name, trouble, count > 0 && t('unreadCount', { count })].filter(Boolean).join(', ')}
      label={name}
      hint={trouble}
      checked={checked}
      onPress={choose}
      trailing={
        count > 0 && (
          <AppText kind="badge" weight="bold" color="accent" style={styles.count}>
            {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
          </AppText>
        )
      }
    />
  );
};

const useStyles = themedStyles((colors) => ({
  count: {
    minWidth: 24,
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.card,
    textAlign: 'center',
    backgroundColor: colors.accentTint,
  },
}));
