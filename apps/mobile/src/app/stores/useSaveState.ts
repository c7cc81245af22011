import type { Announcement } from '@kkachi/api';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { SaveState } from '../../entities/savedItems';
import { selectSaveState } from '../../usecases/saved/savedStore';
import { useAccount } from './useAccount';

/** Includes pending changes, and re-renders only when the state of this one announcement changes. */
export const useSaveState = (announcement: Announcement): SaveState =>
  useStore(
    useAccount().saved.store,
    useShallow((state) => selectSaveState(state, announcement)),
  );
