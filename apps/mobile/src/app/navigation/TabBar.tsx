import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { MAX_BAR_FONT_SCALE } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import type { TabRoutes } from './routes';

const ICONS = { Feed: Newspaper, Search, Calendar: CalendarDays, Settings };

/** Grows with the system's text size, which the library's bar of fixed height does not. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const tab = name as keyof TabRoutes;
        const selected = index === state.index;
        const ink = selected ? 'accent' : 'secondaryText';
        const press = (): void => {
          // A second tap scrolls the tab's list to its top, through this event.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!selected) navigation.navigate(name);
        };
        return (
          <Tappable key={key} role="tab" aria-selected={selected} style={styles.tab} onPress={press}>
            <Icon of={ICONS[tab]} size={23} color={ink} />
            <AppText
              kind="badge"
              weight={selected ? 'semibold' : 'regular'}
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {t(`tabs.${tab}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  // `minWidth` keeps the tabs equal until large text makes a label need more.
  label: { minWidth: 52, fontSize: 11, textAlign: 'center' },
}));
