import type { BoardId, Watches } from '@kkachi/api';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../stores/useAccount';

/** Bells and keywords, with the choices that the server has not answered yet laid over them. */
export const useWatches = (): { watches: Watches | undefined; error: unknown } => {
  const { list, bells, keywords } = useAccount().alerts.watches;
  const { data, error } = useQuery(list.options);
  const bellChoices = useStore(bells.store);
  const keywordChoices = useStore(keywords.store);

  const watches = data && {
    bells: [...new Set([...data.bells, ...(Object.keys(bellChoices) as BoardId[])])].filter(
      (id) => bellChoices[id] ?? true,
    ),
    keywords: data.keywords
      .filter(({ id }) => keywordChoices[id] !== null)
      .map((keyword) => keywordChoices[keyword.id] ?? keyword),
  };
  return { watches, error };
};
