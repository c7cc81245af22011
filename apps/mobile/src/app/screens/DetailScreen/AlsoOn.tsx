import type { Announcement } from '@kkachi/api';
import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { localName } from '../../../entities/localName';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { useCopies } from '../../queries/useCopies';

export const AlsoOn = ({ announcement }: { announcement: Announcement }): ReactNode => {
  const { t, i18n } = useTranslation('detail');
  const navigation = useNavigation();
  const copies = useCopies(announcement);
  if (copies.length === 0) return null;

  return (
    <View style={styles.section}>
      <AppText role="heading" kind="meta" weight="semibold" color="secondaryText">
        {t('alsoOn')}
      </AppText>
      <View style={styles.boards}>
        {copies.map(({ id, boardName, boardNameEn }) => (
          <Chip
            key={id}
            role="button"
            on={false}
            label={localName(i18n.language, boardName, boardNameEn)}
            icon={ChevronRight}
            onPress={() => navigation.dispatch(StackActions.push('Detail', { id }))}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 2 },
  boards: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4 },
});
