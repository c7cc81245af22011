import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { LANGUAGE_CHOICES, THEME_CHOICES } from '../../../usecases/preferences';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardRow } from '../../components/Card/CardRow';
import { OfflineBar } from '../../components/OfflineBar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useFollowedBoards } from '../../queries/useBoards';
import { useServices } from '../../stores/useServices';
import { AccountCard } from './AccountCard';
import { AlertSettings } from './AlertSettings';
import { ChoiceRow } from './ChoiceRow';

const THEME_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export const SettingsScreen = (): ReactNode => {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const { preferences, ports } = useServices();
  const { theme, language } = useStore(preferences);
  const followed = useFollowedBoards().data;
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);

  return (
    <Screen onGround>
      <TitleBar title={t('common:tabs.Settings')} />
      <OfflineBar />
      <ScrollView ref={scroller} contentContainerStyle={styles.cards}>
        <Card>
          <CardRow
            label={t('subscriptions')}
            value={followed && t('boardCount', { count: followed.length })}
            onPress={() => navigation.navigate('BoardPicker')}
          />
        </Card>
        <AlertSettings />
        <Card heading={t('section.display')}>
          <ChoiceRow
            title={t('theme.title')}
            choices={THEME_CHOICES}
            icons={THEME_ICONS}
            chosen={theme}
            labelOf={(choice) => t(`theme.${choice}`)}
            onChoose={(choice) => preferences.setState({ theme: choice })}
          />
          <ChoiceRow
            title={t('language.title')}
            choices={LANGUAGE_CHOICES}
            chosen={language}
            labelOf={(choice) => t(`language.${choice}`)}
            onChoose={(choice) => preferences.setState({ language: choice })}
          />
        </Card>
        <Card heading={t('section.about')}>
          <CardRow label={t('notice')} onPress={() => navigation.navigate('Notice')} />
          <CardRow label={t('licences.title')} onPress={() => navigation.navigate('Licences')} />
        </Card>
        <AccountCard />
        <AppText kind="meta" color="secondaryText" style={styles.version}>
          {t('common:appName')} {ports.device.appVersion}
        </AppText>
      </ScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({ cards: { gap: 16, padding: 16 }, version: { textAlign: 'center' } });
