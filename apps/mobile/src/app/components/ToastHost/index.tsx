import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useHasOpenModal } from '../../stores/modalQueue';
import { useServices } from '../../stores/useServices';
import { SIDE_MARGIN } from '../../styles/metrics';
import { ToastBar } from './ToastBar';

export const ToastHost = ({ insideModal = false }: { insideModal?: boolean }): ReactNode => {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  const hasOpenModal = useHasOpenModal();
  // An action applies to the screen under the modal, so its toast waits until the modal has closed.
  const isVisible = toast !== null && (insideModal ? !toast.action : !hasOpenModal);

  // KeyboardAvoidingView stays mounted without a toast, because it ignores a keyboard that opened before it mounted.
  return (
    <KeyboardAvoidingView
      testID="toast-host"
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.container, !isVisible && styles.hidden]}
    >
      {isVisible && <ToastBar toast={toast} onDismiss={toasts.dismiss} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', paddingHorizontal: SIDE_MARGIN, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
