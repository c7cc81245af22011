import { screen } from '@testing-library/react-native';

import { mockApi, pressByRole, renderApp, renderSignedInApp } from './renderApp';

beforeEach(() => {
  mockApi.addBoard({ id: 'cse', name: '컴퓨터공학부', nameEn: 'Computer Science' });
  mockApi.addBoard({ id: 'math', name: '수학과', nameEn: 'Mathematics' });
  mockApi.addAnnouncement('cse', { title: '장학생 선발 공지', topics: ['scholarship'] });
  mockApi.addAnnouncement('math', { title: '수학과 세미나 공지' });
  mockApi.addAnnouncement('cse', { title: '졸업 작품 전시 공지', topics: ['event'] });
});

const findTitles = async () => (await screen.findAllByText(/공지$/)).map((element) => element.props.children);

test('a new student signs in, picks a board and sees its posts, newest first', async () => {
  renderApp();
  await pressByRole('button', 'Sign in with Naver');
  expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();

  await pressByRole('checkbox', /Computer Science/);
  await pressByRole('button', 'Done');

  expect(await findTitles()).toEqual(['졸업 작품 전시 공지', '장학생 선발 공지']);
});

test('a credential that the API rejects shows the sign-in error', async () => {
  const { signInProviders } = renderApp();
  signInProviders.google.authorize.mockResolvedValue({ token: 'never-issued' });

  await pressByRole('button', 'Sign in with Google');

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('a returning student without subscriptions is offered the board picker', async () => {
  await renderSignedInApp([]);

  expect(await screen.findByRole('button', { name: 'Choose boards' })).toBeOnTheScreen();
});

test('a server error on the feed offers a retry that loads it', async () => {
  mockApi.failRoute('GET /announcements');
  await renderSignedInApp(['math']);
  await screen.findByText('This could not be loaded');

  mockApi.restoreRoutes();
  await pressByRole('button', 'Try again');

  expect(await findTitles()).toEqual(['수학과 세미나 공지']);
});

test('a 401 returns to Sign-in and says why', async () => {
  await renderSignedInApp(['cse']);
  await findTitles();

  mockApi.revokeSessions();

  expect(await screen.findByText('Your session ended. Sign in again')).toBeOnTheScreen();
});

test('a version below the minimum shows only the update screen', async () => {
  mockApi.setMinVersions({ ios: '1.10.0' });

  renderApp();

  expect(await screen.findByText('Update required')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sign in/ })).toBeNull();
});
