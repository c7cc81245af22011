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
        <BellRow key={board.id} board={board} on={bells.includes(board.id)} />
      ))}
    </Card>
  );
};

const BellRow = ({ board, on }: { board: Board; on: boolean }): ReactNode => {
  const { t, i18n } = useTranslation('alerts');
  const styles = useStyles();
  const { watches, permission } = useAccount().alerts;
  const missing = useMissingPermission('posts');
  const rings = on && !missing;

  const toggle = (): void => {
    watches.bells.choose(board.id, !on);
    if (!on && missing === 'undecided') void permission.seek('posts');
  };

  return (
    <Tappable role="switch" aria-checked={on} feedback="shade" style={styles.row} onPress={toggle}>
      <AppText style={styles.name}>{localName(i18n.language, board.name, board.nameEn)}</AppText>
      {on && missing && (
        <AppText kind="label" color="secondaryText">
          {t(`permission.${missing}.status`)}
        </AppText>
      )}
      <View style={[styles.bell, rings && styles.ringing]}>
        {rings ? (
          <Icon of={BellRing} size={18} color="onAccent" />
        ) : (
          <Icon of={on ? BellOff : Bell} size={18} color="secondaryText" />
        )}
      </View>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 16, paddingVertical: 9 },
  name: { flex: 1 },
  bell: { padding: 7, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.divider },
  ringing: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
