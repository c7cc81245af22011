import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { themedStyles } from '../../styles/theme';

type Props = { canGoBack: boolean; onBack: () => void; onOpenInBrowser: () => void };

export const PageTools = ({ canGoBack, onBack, onOpenInBrowser }: Props): ReactNode => {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tools, { paddingBottom: insets.bottom }]}>
      <IconButton
        icon={ChevronLeft}
        size={24}
        label={t('original.previousPage')}
        disabled={!canGoBack}
        onPress={() => onBack()}
      />
      <Tappable style={styles.browser} onPress={() => onOpenInBrowser()}>
        <AppText kind="label" weight="semibold" color="accent" style={styles.label}>
          {t('original.openInBrowser')}
        </AppText>
        <Icon of={ExternalLink} size={16} color="accent" />
      </Tappable>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  tools: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  browser: { flexShrink: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
}));
