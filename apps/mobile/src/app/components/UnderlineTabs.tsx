import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SIDE_MARGIN } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

type Props<Key> = { tabs: { key: Key; label: string }[]; current: Key; onSelect: (key: Key) => void };

export const UnderlineTabs = <Key extends string>({ tabs, current, onSelect }: Props<Key>): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ key, label }) => {
          const selected = key === current;
          return (
            <Tappable
              key={key}
              role="tab"
              aria-selected={selected}
              style={[styles.tab, selected && styles.selected]}
              onPress={() => onSelect(key)}
            >
              <AppText
                kind="label"
                weight={selected ? 'semibold' : 'medium'}
                color={selected ? 'text' : 'secondaryText'}
              >
                {label}
              </AppText>
            </Tappable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { borderBottomWidth: 1, borderColor: colors.divider },
  tabs: { flexGrow: 1, paddingHorizontal: SIDE_MARGIN },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text },
}));
