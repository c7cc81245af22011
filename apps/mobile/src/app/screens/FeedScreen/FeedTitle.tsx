import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { useShownBoardName } from './useShownBoardName';

export const FeedTitle = ({ onPress }: { onPress: () => void }): ReactNode => {
  const { t } = useTranslation('feed');
  const name = useShownBoardName() ?? t('myBoards');

  return (
    <Tappable aria-label={t('chooseView', { name })} style={styles.title} onPress={onPress}>
      <AppText kind="title" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.name}>
        {name}
      </AppText>
      <Icon of={ChevronDown} size={16} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 8 },
  name: { flexShrink: 1 },
});
