import type { Board, BoardId } from '@kkachi/api';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { localName } from '../../../entities/localName';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardRow } from '../../components/Card/CardRow';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useAccount } from '../../stores/useAccount';
import { useMissingPermission } from '../../stores/useMissingPermission';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';

export const BoardBells = ({ boards, bells }: { boards: Board[]; bells: BoardId[] }): ReactNode => {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const none = boards.length === 0;

  return (
    <Card heading={t('bells.heading')} footnote={none ? t('bells.none') : undefined}>
      {none && <CardRow label={t('bells.choose')} onPress={() => navigation.navigate('BoardPicker')} />}
      {boards.map((board) => (
        <BellRow key={board.id} board={board} isEnabled={bells.includes(board.id)} />
      ))}
    </Card>
  );
};

const BellRow = ({ board, isEnabled }: { board: Board; isEnabled: boolean }): ReactNode => {
  const { t, i18n } = useTranslation(['alerts', 'boards']);
  const styles = useStyles();
  const { watches, permission } = useAccount().alerts;
  const missingPermission = useMissingPermission('posts');
  const canNotify = isEnabled && !missingPermission;
  const statusLabels = [
    !board.active && t('boards:inactive'),
    isEnabled && missingPermission && t(`permission.${missingPermission}.status`),
  ].filter(Boolean);

  const toggleBell = (): void => {
    watches.bells.choose(board.id, !isEnabled);
    if (!isEnabled && missingPermission === 'undecided') void permission.seek('posts');
  };

  return (
    <Tappable role="switch" aria-checked={isEnabled} feedback="shade" style={styles.row} onPress={toggleBell}>
      <View style={styles.labels}>
        <AppText>{localName(i18n.language, board.name, board.nameEn)}</AppText>
        {statusLabels.length > 0 && (
          <AppText kind="meta" color="secondaryText">
            {statusLabels.join(' · ')}
          </AppText>
        )}
      </View>
      <View style={[styles.bell, canNotify && styles.activeBell]}>
        {canNotify ? (
          <Icon of={BellRing} size={18} color="onAccent" />
        ) : (
          <Icon of={isEnabled ? BellOff : Bell} size={18} color="secondaryText" />
        )}
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 9 },
  labels: { flex: 1 },
  bell: { padding: 8, borderRadius: radius.pill, backgroundColor: colors.ground },
  activeBell: { backgroundColor: colors.accent },
}));
