import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useServices } from '../stores/useServices';
import { MOTION_MS, radius, SIDE_MARGIN } from '../styles/metrics';
import { themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 8_000;
// Above the tab bar, and above a screen's main button.
const LIFT = 84;

export const ToastHost = (): ReactNode => {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(toasts.dismiss, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  if (!toast) return null;
  const { message, action } = toast;
  const act = (): void => {
    toasts.dismiss();
    action?.onPress();
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.room]}>
      <Animated.View
        role="alert"
        entering={FadeIn.duration(MOTION_MS)}
        style={[styles.toast, { marginBottom: insets.bottom + LIFT }]}
      >
        <AppText kind="label" color="onToast" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Tappable style={styles.action} onPress={act}>
            <AppText kind="label" weight="semibold" color="toastAction">
              {action.label}
            </AppText>
          </Tappable>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles((colors) => ({
  room: { justifyContent: 'flex-end', paddingHorizontal: SIDE_MARGIN, pointerEvents: 'box-none' },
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
