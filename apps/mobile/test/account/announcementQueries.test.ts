import { EventEmitter } from 'node:events';

import { QueryClient } from '@tanstack/react-query';

import { keepQueriesCurrent, PAGED_LIST } from '../../src/usecases/feed/announcementQueries';

const LIST_NAMES = ['deadlines', 'search'];

test.each([
  { event: 'boards', expected: ['deadlines', 'search'] },
  { event: 'saved', expected: ['deadlines'] },
  { event: 'resync', expected: ['deadlines', 'search'] },
  { event: 'reads', expected: [] },
])('a $event event invalidates the lists $expected', ({ event, expected }) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  for (const name of LIST_NAMES) queryClient.setQueryData([PAGED_LIST, name], { pages: [], pageParams: [] });
  const events = new EventEmitter();
  const live = {
    onHint: (type, handler) => events.on(type, handler),
    onResync: (handler) => events.on('resync', handler),
  };
  keepQueriesCurrent({ queryClient, live }, { onChanges: jest.fn() });

  events.emit(event);

  expect(LIST_NAMES.filter((name) => queryClient.getQueryState([PAGED_LIST, name]).isInvalidated)).toEqual(expected);
});
