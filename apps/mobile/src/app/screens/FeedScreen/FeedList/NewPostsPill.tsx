import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { waitingIds } from '../../../../entities/feedCopy';
import type { FeedFilter } from '../../../../entities/feedFilter';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { useAccount } from '../../../stores/useAccount';
import { useOnline } from '../../../stores/useOnline';
import { radius } from '../../../styles/metrics';
import { themedStyles, useColors } from '../../../styles/theme';

type Props = { filter: FeedFilter; busy: boolean; onPress: () => void };

export const NewPostsPill = ({ filter, busy, onPress }: Props): ReactNode => {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const colors = useColors();
  const { feed } = useAccount();
  const count = useStore(feed.store, ({ copy }) => (copy ? waitingIds(copy, filter).length : 0));
  const outdated = useStore(feed.store, (state) => state.outdated);
  const shown = useOnline() && (count > 0 || outdated);

  return (
    <View aria-live="polite" style={styles.room}>
      {shown && (
        <Tappable aria-busy={busy} style={styles.target} onPress={() => onPress()}>
          <View style={styles.pill}>
            {busy ? (
              <ActivityIndicator aria-hidden color={colors.onAccent} />
            ) : (
              <Icon of={ArrowUp} size={16} color="onAccent" />
            )}
            <AppText kind="label" weight="semibold" color="onAccent">
              {outdated ? t('outdated') : t('newPosts', { count })}
            </AppText>
          </View>
        </Tappable>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  room: { position: 'absolute', top: 2, left: 0, right: 0, zIndex: 3, alignItems: 'center', pointerEvents: 'box-none' },
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 16,
    paddingVertical: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 2px 8px -2px ${colors.scrim}`,
  },
}));
