import type { AnnouncementId } from '@kkachi/api';
import { useStore } from 'zustand';

import { selectHasMemo } from '../../entities/memoState';
import { useAccount } from './useAccount';

export const useHasMemo = (id: AnnouncementId): boolean =>
  useStore(useAccount().memos.store, (state) => selectHasMemo(state, id));
