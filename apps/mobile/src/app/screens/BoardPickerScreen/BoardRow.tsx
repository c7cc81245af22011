import type { Board } from '@kkachi/api';
import { kstDay } from '@kkachi/rules';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { localName } from '../../../entities/localName';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useDateText } from '../../locales/useDateText';
import { useAccount } from '../../stores/useAccount';
import { radius, SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { parentOf } from './pickerEntries';

type Props = { board: Board; followed: boolean; namesParent: boolean };

export const BoardRow = memo(function BoardRow({ board, followed, namesParent }: Props): ReactNode {
  const { t, i18n } = useTranslation('boards');
  const styles = useStyles();
  const dateText = useDateText();
  const { following } = useAccount().boards;

  const lastDay = board.lastPostedAt && kstDay(board.lastPostedAt);
  const activity = lastDay ? t('lastPost', { day: dateText.nearDay(lastDay) ?? dateText.day(lastDay) }) : t('noPosts');
  const details = [namesParent && parentOf(board, i18n.language), board.active ? activity : t('inactive')];

  return (
    <Tappable
      role="checkbox"
      aria-checked={followed}
      feedback="shade"
      style={styles.row}
      onPress={() => following.choose(board.id, !followed)}
    >
      <View style={styles.words}>
        <AppText weight="medium">{localName(i18n.language, board.name, board.nameEn)}</AppText>
        <AppText kind="meta" color="secondaryText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={[styles.mark, followed && styles.followed]}>
        <Icon of={followed ? Check : Plus} size={16} color={followed ? 'onAccent' : 'secondaryText'} />
      </View>
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
  mark: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.idleIcon,
  },
  followed: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
