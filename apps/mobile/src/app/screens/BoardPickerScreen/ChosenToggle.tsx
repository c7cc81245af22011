import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';

/** Counts the chosen boards, and shows them together. */
export const ChosenToggle = ({
  count,
  on,
  onPress,
}: {
  count: number;
  on: boolean;
  onPress: () => void;
}): ReactNode => {
  const { t } = useTranslation('boards');
  return (
    (count > 0 || on) && (
      <View style={styles.place}>
        <Chip
          aria-label={t('chosen', { boards: count })}
          label={String(count)}
          icon={Check}
          on={on}
          onPress={onPress}
        />
      </View>
    )
  );
};

const styles = StyleSheet.create({ place: { marginRight: 14 } });
