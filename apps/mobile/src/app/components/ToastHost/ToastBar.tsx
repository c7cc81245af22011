import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Toast } from '../../../usecases/toasts';
import { MOTION_MS, radius } from '../../styles/metrics';
import { themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';
import { Tappable } from '../Tappable';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 8_000;
// Clears the tab bar and a screen's main button.
const BOTTOM_OFFSET = 84;

export const ToastBar = ({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactNode => {
  const { message, action } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDismiss, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, onDismiss]);

  const handleActionPress = (): void => {
    onDismiss();
    action?.onPress();
  };

  return (
    <Animated.View
      role="alert"
      entering={FadeIn.duration(MOTION_MS)}
      style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <AppText kind="label" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Tappable style={styles.action} onPress={handleActionPress}>
          <AppText kind="label" weight="semibold" color="toastAction">
            {action.label}
          </AppText>
        </Tappable>
      )}
    </Animated.View>
  );
};

const useStyles = themedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 16,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
  },
  // The action wraps to a second line when it would leave the message less than `flexBasis`.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', paddingVertical: 14 },
  action: { maxWidth: '100%', alignItems: 'flex-end', justifyContent: 'center' },
}));
