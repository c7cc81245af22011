import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOnline } from '../../stores/useOnline';
import { radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

/** Lies over the thumbnail of a poster that did not load. */
export const PosterFailure = ({ onRetry }: { onRetry: () => void }): ReactNode => {
  const { t } = useTranslation(['posters', 'common']);
  const styles = useStyles();
  return (
    <View role="alert" style={styles.panel}>
      <AppText kind="label" color="onViewer" style={styles.message}>
        {t(useOnline() ? 'loadFailed' : 'loadOffline')}
      </AppText>
      <Tappable style={styles.retry} onPress={() => onRetry()}>
        <AppText weight="semibold" color="toastAction">
          {t('common:retry')}
        </AppText>
      </Tappable>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  panel: {
    maxWidth: '86%',
    paddingTop: 16,
    paddingBottom: 4,
    paddingHorizontal: 20,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
  },
  message: { textAlign: 'center' },
  retry: { alignItems: 'center', justifyContent: 'center' },
}));
