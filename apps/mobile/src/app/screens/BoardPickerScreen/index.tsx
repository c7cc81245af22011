import { BOARD_CATEGORIES } from '@kkachi/api';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FootBar } from '../../components/FootBar';
import { LoadFailure } from '../../components/LoadFailure';
import { OfflineBar } from '../../components/OfflineBar';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { UnderlinedField } from '../../components/UnderlinedField';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { useBoards } from '../../queries/useBoards';
import { useFollows } from '../../stores/useFollows';
import { SIDE_MARGIN } from '../../styles/metrics';
import { BoardList } from './BoardList';
import { BoardSkeleton } from './BoardSkeleton';
import { ChosenToggle } from './ChosenToggle';
import { BROWSING, type PickerView } from './pickerEntries';

export const BoardPickerScreen = ({ navigation }: ScreenProps<'BoardPicker'>): ReactNode => {
  const { t } = useTranslation('boards');
  const { data: boards, error, refetch } = useBoards();
  const chosen = (boards ?? []).filter(useFollows());
  const [view, setView] = useState(BROWSING);
  const change = (changes: Partial<PickerView>): void => setView({ ...view, ...changes });
  const [isFirstScreen] = useState(() => !navigation.canGoBack());

  return (
    <Screen>
      <TitleBar
        title={t('title')}
        onBack={isFirstScreen ? undefined : navigation.goBack}
        trailing={
          <ChosenToggle
            count={chosen.length}
            on={view.chosenIds !== null}
            onPress={() => change({ query: '', chosenIds: view.chosenIds ? null : chosen.map(({ id }) => id) })}
          />
        }
      />
      <OfflineBar />
      <View style={styles.search}>
        <UnderlinedField
          role="searchbox"
          returnKeyType="search"
          icon={Search}
          label={t('search')}
          value={view.query}
          onChangeText={(query) => change({ query, chosenIds: null })}
        />
      </View>
      {view.query.trim() === '' && !view.chosenIds && (
        <UnderlineTabs
          tabs={BOARD_CATEGORIES.map((key) => ({ key, label: t(`category.${key}`) }))}
          current={view.category}
          onSelect={(category) => change({ category })}
        />
      )}
      <View style={styles.list}>
        {boards ? (
          <BoardList boards={boards} view={view} onChangeView={change} />
        ) : error ? (
          <LoadFailure error={error} onRetry={refetch} />
        ) : (
          <BoardSkeleton />
        )}
      </View>
      <FootBar>
        <ActionButton
          label={chosen.length > 0 ? t('doneWithCount', { boards: chosen.length }) : t('done')}
          disabled={chosen.length === 0}
          onPress={() => (isFirstScreen ? navigation.replace('Tabs') : navigation.popTo('Tabs', { screen: 'Feed' }))}
        />
      </FootBar>
    </Screen>
  );
};

const styles = StyleSheet.create({ search: { paddingTop: 6, paddingHorizontal: SIDE_MARGIN }, list: { flex: 1 } });
