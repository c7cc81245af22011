import type { Scope } from '@kkachi/api';
import { QUERY_MAX_LENGTH } from '@kkachi/rules';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MascotMessage } from '../../components/MascotMessage';
import { OfflineBar } from '../../components/OfflineBar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnderlinedField } from '../../components/UnderlinedField';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useAccount } from '../../stores/useAccount';
import { useOnline } from '../../stores/useOnline';
import { SIDE_MARGIN } from '../../styles/metrics';
import { RecentSearchList } from './RecentSearchList';
import { SearchResults } from './SearchResults';
import { useSettledQuery } from './useSettledQuery';

export const SearchScreen = (): ReactNode => {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { recentSearches } = useAccount();
  const online = useOnline();
  const [text, setText] = useState('');
  const [scope, setScope] = useState<Scope>('subscribed');
  const query = useSettledQuery(text);

  // Results come without pressing Enter, so leaving for one also counts as having searched.
  useEffect(
    () => navigation.addListener('blur', () => recentSearches.remember(query)),
    [navigation, recentSearches, query],
  );

  const content = (): ReactNode => {
    if (!online) {
      const goToFeed = { label: t('goToFeed'), onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }) };
      return <MascotMessage title={t('offline')} hint={t('offlineHint')} action={goToFeed} />;
    }
    if (query === '') return <RecentSearchList onPick={setText} />;
    if (query.length > QUERY_MAX_LENGTH) return <MascotMessage title={t('tooLong', { limit: QUERY_MAX_LENGTH })} />;
    return <SearchResults query={query} scope={scope} onWiden={() => setScope('all')} onClear={() => setText('')} />;
  };

  return (
    <Screen>
      <TitleBar title={t('title')} />
      <OfflineBar />
      <View style={styles.field}>
        <UnderlinedField
          role="searchbox"
          returnKeyType="search"
          icon={Search}
          label={t('field')}
          editable={online}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => recentSearches.remember(text.trim())}
        />
      </View>
      <UnderlineTabs
        tabs={(['subscribed', 'all'] as const).map((key) => ({ key, label: t(`scope.${key}`) }))}
        current={scope}
        onSelect={setScope}
      />
      {content()}
    </Screen>
  );
};

const styles = StyleSheet.create({ field: { paddingTop: 6, paddingHorizontal: SIDE_MARGIN } });
