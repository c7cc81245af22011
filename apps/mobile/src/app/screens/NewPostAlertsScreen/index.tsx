import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadFailure } from '../../components/LoadFailure';
import { OfflineBar } from '../../components/OfflineBar';
import { PermissionBanner } from '../../components/PermissionBanner';
import { Screen } from '../../components/Screen';
import { Bone, Skeleton } from '../../components/Skeleton';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { useFollowedBoards } from '../../queries/useBoards';
import { useWatches } from '../../queries/useWatches';
import { useAccount } from '../../stores/useAccount';
import { BoardBells } from './BoardBells';
import { DeliveryNotes } from './DeliveryNotes';
import { Keywords } from './Keywords';

const MARGIN = 16;

export const NewPostAlertsScreen = ({ navigation }: ScreenProps<'NewPostAlerts'>): ReactNode => {
  const { t } = useTranslation('alerts');
  return (
    <Screen onGround>
      <TitleBar title={t('channel.posts')} onBack={navigation.goBack} />
      <OfflineBar />
      <Choices />
    </Screen>
  );
};

const Choices = (): ReactNode => {
  const { alerts, boards } = useAccount();
  const insets = useSafeAreaInsets();
  const { watches, error } = useWatches();
  const followed = useFollowedBoards();

  if (watches && followed.data) {
    return (
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.cards, { paddingBottom: insets.bottom + MARGIN }]}
      >
        <PermissionBanner channel="posts" />
        <DeliveryNotes />
        <Keywords keywords={watches.keywords} />
        <BoardBells boards={followed.data} bells={watches.bells} />
      </ScrollView>
    );
  }

  const failure = watches ? followed.error : error;
  return failure ? (
    <LoadFailure error={failure} onRetry={() => Promise.all([alerts.watches.list.refresh(), boards.list.refresh()])} />
  ) : (
    <Skeleton style={styles.cards}>
      <Bone width="100%" height={110} />
      <Bone width="30%" height={14} />
      <Bone width="100%" height={112} />
      <Bone width="30%" height={14} />
      <Bone width="100%" height={196} />
    </Skeleton>
  );
};

const styles = StyleSheet.create({ cards: { gap: MARGIN, padding: MARGIN } });
