import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../../stores/useAccount';

/** Sends queued edits, without waiting for the debounce, when the student leaves the screen or the app. */
export const useFlushOnExit = (): void => {
  const { memos } = useAccount();

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState !== 'active') void memos.flush();
      });
      return () => {
        subscription.remove();
        void memos.flush();
      };
    }, [memos]),
  );
};
