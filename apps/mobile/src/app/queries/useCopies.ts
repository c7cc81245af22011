import type { Announcement, ReplyOf } from '@kkachi/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '../stores/useAccount';
import { useOnline } from '../stores/useOnline';

/** The same notice on other boards. Detail is whole without them, so there are none until they are known. */
export const useCopies = ({ id, revision }: Announcement): ReplyOf<'GET /announcements/{id}/copies'>['items'] => {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ['copies', id, revision],
    queryFn: () => api('GET /announcements/{id}/copies', { params: { id } }),
    enabled: useOnline(),
    placeholderData: keepPreviousData,
  });
  return data?.items ?? [];
};
