import { FlashList } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Tappable } from '../../components/Tappable';
import { TitleBar } from '../../components/TitleBar';
import type { ScreenProps } from '../../navigation/routes';
import { SIDE_MARGIN } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
// Written by `npm run licences -w @kkachi/mobile`.
import licences from './licences.json';

type Work = (typeof licences.works)[number];

export const LicencesScreen = ({ navigation }: ScreenProps<'Licences'>): ReactNode => {
  const { t } = useTranslation('settings', { keyPrefix: 'licences' });
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The work outlasts `open`, so that its text stays while the sheet slides away.
  const [{ work, open }, setSheet] = useState<{ work?: Work; open: boolean }>({ open: false });

  return (
    <Screen>
      <TitleBar title={t('title')} onBack={navigation.goBack} />
      <FlashList
        data={licences.works}
        keyExtractor={({ name }) => name}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListHeaderComponent={
          <AppText kind="label" color="secondaryText" style={styles.prose}>
            {t('thanks')}
          </AppText>
        }
        renderItem={({ item }) => (
          <Tappable feedback="shade" style={styles.row} onPress={() => setSheet({ work: item, open: true })}>
            <View style={styles.words}>
              <AppText>{item.name}</AppText>
              <AppText kind="meta" color="secondaryText">
                {item.licence}
              </AppText>
            </View>
            <Icon of={ChevronRight} size={18} color="idleIcon" />
          </Tappable>
        )}
      />
      {work && (
        <Sheet open={open} title={work.licence} onClose={() => setSheet({ work, open: false })}>
          <View style={styles.prose}>
            <AppText kind="title">{work.name}</AppText>
            <AppText selectable kind="label" color="secondaryText">
              {work.text.map((index) => licences.paragraphs[index]).join('\n\n')}
            </AppText>
          </View>
        </Sheet>
      )}
    </Screen>
  );
};

const useStyles = themedStyles((colors) => ({
  prose: { gap: 12, paddingHorizontal: SIDE_MARGIN, paddingVertical: 16 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  words: { flex: 1, gap: 2 },
}));
