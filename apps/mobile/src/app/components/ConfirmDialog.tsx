import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { radius, SIDE_MARGIN } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { ActionButton } from './ActionButton';
import { AppModal } from './AppModal';
import { AppText } from './AppText';

type Props = {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export const ConfirmDialog = (props: Props): ReactNode => {
  const { open, title, message, confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();

  return (
    <AppModal
      open={open}
      label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={() => busy || onCancel()}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <View style={styles.dialog}>
          <AppText role="heading" kind="title">
            {title}
          </AppText>
          <AppText kind="label" color="secondaryText">
            {message}
          </AppText>
          <View style={styles.actions}>
            <ActionButton
              look="quiet"
              label={cancelLabel ?? t('cancel')}
              disabled={busy}
              style={styles.action}
              onPress={() => onCancel()}
            />
            <ActionButton
              look={destructive ? 'destructive' : 'filled'}
              label={confirmLabel}
              busy={busy}
              style={styles.action}
              onPress={() => onConfirm()}
            />
          </View>
        </View>
      </ScrollView>
    </AppModal>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SIDE_MARGIN,
    paddingVertical: 60,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: 8,
    padding: SIDE_MARGIN,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  action: { flexGrow: 1, flexShrink: 1, minWidth: '45%' },
}));
