import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { mockApi, pressByRole, remountApp, renderApp, renderSignedInApp, services } from './renderApp';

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

test('the feed shows as loading while the first subscription is pending', async () => {
  const resumeRoute = mockApi.pauseRoute('PUT /subscriptions/{boardId}');
  renderApp();
  await pressByRole('button', 'Sign in with Naver');
  await pressByRole('checkbox', /Computer Science/);
  await services.session.store.getState().account.feed.refresh();

  await pressByRole('button', 'Done');
  await screen.findByRole('tab', { name: 'Feed' });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  resumeRoute();
  expect(await findTitles()).toHaveLength(2);
});

test('a new student returns to Feed when Android recreates the activity', async () => {
  renderApp();
  await pressByRole('button', 'Sign in with Naver');
  await pressByRole('checkbox', /Computer Science/);
  await pressByRole('button', 'Done');
  await findTitles();

  remountApp();

  expect(await screen.findByRole('tab', { name: 'Feed', selected: true })).toBeOnTheScreen();
});

test('a credential that the API rejects shows the sign-in error', async () => {
  const { signInProviders } = renderApp();
  signInProviders.google.authorize.mockResolvedValue({ token: 'never-issued' });

  await pressByRole('button', 'Sign in with Google');

  expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
});

test('the sign-in buttons unlock when the app loses focus to a provider that never responds', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { signInProviders } = renderApp();
  signInProviders.naver.authorize.mockReturnValue(new Promise(() => {}));
  await pressByRole('button', 'Sign in with Naver');

  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('inactive');

  expect(await screen.findByRole('button', { name: 'Sign in with Naver', busy: false })).toBeOnTheScreen();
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

test('a save that ends the session leaves no toast of that account on Sign-in', async () => {
  mockApi.failRoute('PUT /saved/{id}', 401);
  await renderSignedInApp(['math']);

  await pressByRole('checkbox', 'Save');
  await screen.findByText('Your session ended. Sign in again');

  expect(services.toasts.store.getState().toast).toBeNull();
});

describe('account deletion', () => {
  let api;

  beforeEach(async () => {
    api = await renderSignedInApp(['cse']);
    await pressByRole('tab', 'Settings');
    await pressByRole('button', 'Delete account');
  });

  test('cancelling keeps the account', async () => {
    await pressByRole('button', 'Cancel');

    expect(screen.queryByText('Delete your account?')).toBeNull();
    expect(await api('GET /me')).toMatchObject({ provider: 'kakao' });
  });

  test('a server error offers a retry that deletes the account', async () => {
    mockApi.failRoute('DELETE /me');
    await pressByRole('button', 'Delete');
    await pressByRole('button', 'Try again');

    mockApi.restoreRoutes();
    await pressByRole('button', 'Delete');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    await expect(api('GET /me')).rejects.toMatchObject({ status: 401 });
  });

  test('a 401 reports the failure without a retry', async () => {
    mockApi.failRoute('DELETE /me', 401);

    await pressByRole('button', 'Delete');

    expect(await screen.findByText('Your account could not be deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

test('a render error shows the crash screen, and Restart recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  mockApi.setMinVersions({ ios: '1.10.0' });
  const ports = renderApp();
  const { device } = ports;
  // The update screen throws without this port.
  ports.device = undefined;
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  ports.device = device;
  await pressByRole('button', 'Restart');

  expect(await screen.findByText('Update required')).toBeOnTheScreen();
});

test('a version below the minimum shows only the update screen', async () => {
  mockApi.setMinVersions({ ios: '1.10.0' });

  renderApp();

  expect(await screen.findByText('Update required')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sign in/ })).toBeNull();
});
