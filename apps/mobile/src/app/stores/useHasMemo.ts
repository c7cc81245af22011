import type { AnnouncementId } from '@kkachi/api';

export const useHasMemo = (_id: AnnouncementId): boolean => false;
