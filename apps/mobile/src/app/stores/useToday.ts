import { endOfKstDay, type KstDay, kstDay } from '@kkachi/rules';
import { createContext, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

// Timers stand still while a phone sleeps, and its clock can be set, so the day is also checked this often.
const LONGEST_WAIT_MS = 60_000;

export const TodayContext = createContext<KstDay>(kstDay(Date.now()));

/** Today in Korea, wherever the phone is. */
export const useToday = (): KstDay => use(TodayContext);

/** The value for `TodayContext`, which rolls over by itself at midnight. */
export const useRollingToday = (): KstDay => {
  const [today, setToday] = useState(() => kstDay(Date.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const check = (): void => {
      const day = kstDay(Date.now());
      setToday(day);
      clearTimeout(timer);
      timer = setTimeout(check, Math.min(endOfKstDay(day).getTime() + 1 - Date.now(), LONGEST_WAIT_MS));
    };
    check();
    const appState = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, []);

  return today;
};
