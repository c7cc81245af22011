import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export const useKeyboardShown = (): boolean => {
  const [shown, setShown] = useState(false);

  useEffect(() => {
    // iOS tells beforehand, and Android only afterwards.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return shown;
};
