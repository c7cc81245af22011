import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MascotMessage } from '../../components/MascotMessage';
import { Tappable } from '../../components/Tappable';
import { useAccount } from '../../stores/useAccount';
import { SIDE_MARGIN } from '../../styles/metrics';

export const RecentSearchList = ({ onPick }: { onPick: (query: string) => void }): ReactNode => {
  const { t } = useTranslation('search');
  const { recentSearches } = useAccount();
  const { queries } = useStore(recentSearches.store);
  if (queries.length === 0) return <MascotMessage title={t('invite')} hint={t('inviteHint')} />;

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={styles.line}>
        <AppText role="heading" kind="meta" weight="semibold" color="secondaryText" style={styles.main}>
          {t('recent')}
        </AppText>
        <Tappable style={styles.clear} onPress={() => recentSearches.forget(queries)}>
          <AppText kind="meta" weight="medium" color="accent">
            {t('clearRecent')}
          </AppText>
        </Tappable>
      </View>
      {queries.map((query) => (
        <View key={query} style={styles.line}>
          <Tappable style={[styles.main, styles.query]} onPress={() => onPick(query)}>
            <Icon of={Clock} size={18} color="idleIcon" />
            <AppText numberOfLines={1} style={styles.words}>
              {query}
            </AppText>
          </Tappable>
          <IconButton
            icon={X}
            size={18}
            color="idleIcon"
            label={t('forget', { query })}
            onPress={() => recentSearches.forget([query])}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
  main: { flex: 1, paddingLeft: SIDE_MARGIN },
  clear: { justifyContent: 'center', paddingHorizontal: 12 },
  query: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
});
