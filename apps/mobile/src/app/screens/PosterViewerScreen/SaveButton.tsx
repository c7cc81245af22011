import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { SaveStatus } from '../../../usecases/posterSaver';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { MAX_BAR_FONT_SCALE } from '../../styles/metrics';
import { themedStyles, useColors } from '../../styles/theme';

export const SaveButton = ({ status, onPress }: { status: SaveStatus; onPress: () => void }): ReactNode => {
  const { t } = useTranslation('posters');
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable aria-busy={status === 'saving'} style={styles.button} onPress={() => onPress()}>
      {status === 'saving' && <ActivityIndicator aria-hidden color={colors.onViewer} />}
      {status === 'saved' && <Icon of={Check} size={20} color="toastAction" />}
      {!status && <Icon of={Download} size={20} color="onViewer" />}
      <AppText weight="semibold" color="onViewer" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.label}>
        {t(status ?? 'save')}
      </AppText>
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  button: {
    // Wide enough for each of its labels, so that its neighbours stay put.
    minWidth: 168,
    minHeight: 48,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.scrim,
  },
  label: { flexShrink: 1 },
}));
