import { useEffect, useEffectEvent, useId } from 'react';
import { create } from 'zustand';

type QueuedModal = { id: string; requestClose: () => void };

/** Open modals, oldest first. iOS refuses to present a modal beside another, so only the first is presented. */
const useModalQueue = create<QueuedModal[]>(() => []);

export const closeModals = (): void => useModalQueue.getState().forEach((modal) => modal.requestClose());

export const useHasOpenModal = (): boolean => useModalQueue((modals) => modals.length > 0);

/** While `open`, queues a modal and asks the earlier ones to close. Returns whether it may be presented. */
export const useModalPresentation = (open: boolean, onRequestClose: () => void): boolean => {
  const id = useId();
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    if (!open) return;
    closeModals();
    useModalQueue.setState((modals) => [...modals, { id, requestClose: () => requestClose() }], true);
    return () => useModalQueue.setState((modals) => modals.filter((modal) => modal.id !== id), true);
  }, [open, id]);

  return useModalQueue(([firstModal]) => open && (firstModal === undefined || firstModal.id === id));
};
