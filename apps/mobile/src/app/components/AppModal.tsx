import { type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';

import { useModalPresentation } from '../stores/modalQueue';
import { useServices } from '../stores/useServices';
import { ToastHost } from './ToastHost';

type Props = Pick<ModalProps, 'animationType' | 'children'> & {
  open: boolean;
  label: string;
  /** Called for Android's back button, for a tap on an alert, and when another modal opens. */
  onRequestClose: () => void;
};

/** The native layer under every sheet and dialog. It covers the app's own `ToastHost`, so it has another. */
export const AppModal = ({ open, label, animationType, onRequestClose, children }: Props): ReactNode => {
  const { toasts } = useServices();
  const isPresented = useModalPresentation(open, onRequestClose);

  useEffect(() => {
    if (!open) return;
    Keyboard.dismiss();
    toasts.dismiss();
  }, [open, toasts]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      aria-label={label}
      animationType={animationType}
      onRequestClose={() => onRequestClose()}
    >
      {children}
      {isPresented && <ToastHost insideModal />}
    </Modal>
  );
};
