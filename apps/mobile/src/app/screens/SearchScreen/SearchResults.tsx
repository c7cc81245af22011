import type { Scope } from '@kkachi/api';
import { searchTerms } from '@kkachi/rules';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MascotMessage } from '../../components/MascotMessage';
import { PagedList } from '../../components/PagedList';
import { usePagedAnnouncements } from '../../queries/usePagedAnnouncements';
import { useAccount } from '../../stores/useAccount';
import { ResultRow } from './ResultRow';

type Props = { query: string; scope: Scope; onWiden: () => void; onClear: () => void };

export const SearchResults = ({ query, scope, onWiden, onClear }: Props): ReactNode => {
  const { t } = useTranslation('search');
  const { api } = useAccount();
  const terms = useMemo(() => searchTerms(query), [query]);
  const result = usePagedAnnouncements(['search', scope, terms], (cursor) =>
    api('GET /announcements', { query: { q: query, scope, cursor } }),
  );

  return (
    <PagedList
      result={result}
      subject={`${scope} ${query}`}
      renderRow={(announcement) => <ResultRow announcement={announcement} terms={terms} />}
      endText={t('end')}
      empty={
        scope === 'subscribed' ? (
          <MascotMessage
            title={t('noneInMine')}
            hint={t('noneInMineHint')}
            action={{ label: t('searchAll'), onPress: onWiden }}
          />
        ) : (
          <MascotMessage title={t('none')} hint={t('noneHint')} action={{ label: t('startOver'), onPress: onClear }} />
        )
      }
    />
  );
};
