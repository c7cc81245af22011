import { PAGE_SIZE } from '@kkachi/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { PagedList } from '../../src/app/components/PagedList';
import { mockApi, pressByRole, renderSignedInApp } from './renderApp';

const getQueryResult = () => screen.UNSAFE_getByType(PagedList).props.result;

test('reaching the end of the results during a refetch still loads the next page', async () => {
  const boardId = mockApi.addBoard();
  for (const index of range(PAGE_SIZE + 1)) mockApi.addAnnouncement(boardId, { title: `장학 ${index}` });
  await renderSignedInApp([]);
  await pressByRole('tab', 'Search');
  await pressByRole('tab', 'All');
  fireEvent.changeText(screen.getByRole('searchbox'), '장학');
  await waitFor(() => expect(getQueryResult().data).toHaveLength(PAGE_SIZE));
  const resumeRoute = mockApi.pauseRoute('GET /announcements');
  void getQueryResult().refetch();
  await waitFor(() => expect(getQueryResult().isRefetching).toBe(true));

  fireEvent(screen.getAllByTestId('announcement-row')[0], 'endReached');
  resumeRoute();

  await waitFor(() => expect(getQueryResult().data).toHaveLength(PAGE_SIZE + 1));
});
