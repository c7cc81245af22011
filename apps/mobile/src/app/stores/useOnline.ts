import { useStore } from 'zustand';

import { useServices } from './useServices';

export const useOnline = (): boolean => useStore(useServices().connection.store, (state) => state.online);
