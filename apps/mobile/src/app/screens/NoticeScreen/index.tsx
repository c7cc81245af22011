import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { NoticeText } from './NoticeText';

export const NoticeScreen = ({ navigation }: ScreenProps<'Notice'>): ReactNode => {
  const { t } = useTranslation('notice');
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <ScrollView tabIndex={0} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <NoticeText />
      </ScrollView>
    </Screen>
  );
};
