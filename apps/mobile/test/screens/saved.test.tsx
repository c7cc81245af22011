import { screen, userEvent, waitFor } from '@testing-library/react-native';

import * as myDeadline from '../../src/app/queries/useMyDeadline';
import { mockApi, pressByRole, renderSignedInApp } from './renderApp';

beforeEach(() => void mockApi.addBoard({ id: 'cse' }));

const openDetail = async (fields) => {
  mockApi.addAnnouncement('cse', { title: '멘토 모집', deadlineAt: '2027-03-20T08:00:00.000Z', ...fields });
  await renderSignedInApp(['cse']);
  await pressByRole('button', /멘토 모집/);
};

test('toggling a star re-renders no other row', async () => {
  mockApi.addAnnouncement('cse', { title: 'Older' });
  mockApi.addAnnouncement('cse', { title: 'Newer' });
  // Every render of a row calls this hook once.
  const hookSpy = jest.spyOn(myDeadline, 'useMyDeadline');
  const countOlderRenders = () => hookSpy.mock.calls.filter(([{ title }]) => title === 'Older').length;
  const api = await renderSignedInApp(['cse']);
  await screen.findByText('Older');
  const renderCount = countOlderRenders();

  await userEvent.press(screen.getAllByRole('checkbox', { name: 'Save' })[0]);
  await waitFor(async () => expect((await api('GET /saved')).items).toMatchObject([{ title: 'Newer' }]));

  expect(renderCount).toBeGreaterThan(0);
  expect(countOlderRenders()).toBe(renderCount);
});

test('the deadline card says when the deadline came from the poster', async () => {
  await openDetail({ deadlineSource: 'poster', deadlineEvidence: '접수 3. 20.(토) 17시까지' });

  expect(await screen.findByText('Read from the poster “접수 3. 20.(토) 17시까지”')).toBeOnTheScreen();
});

test('the deadline card says when the operator corrected the deadline', async () => {
  await openDetail({ deadlineSource: 'operator' });

  expect(await screen.findByText('Corrected by the Kkachi team')).toBeOnTheScreen();
});
