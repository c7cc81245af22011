import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Modal } from 'react-native';

import { alertTaps, mockApi, pressByRole, renderSignedInApp, services } from './renderApp';

const TITLE = '장학생 선발 공지';

let announcementId;

beforeEach(async () => {
  announcementId = mockApi.addAnnouncement(mockApi.addBoard({ id: 'cse' }), { title: TITLE });
  await renderSignedInApp(['cse']);
  await screen.findByText(TITLE);
});

const getVisibleModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false);
const getModalLabels = () => getVisibleModals().map(({ props }) => props['aria-label']);
const openBoardSheet = () => pressByRole('button', /choose which boards/);

test('tapping an alert closes the sheet that would cover Detail', async () => {
  await openBoardSheet();

  alertTaps.tap(announcementId);

  await screen.findByRole('heading', { name: TITLE });
  await waitFor(() => expect(getModalLabels()).toEqual([]));
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openBoardSheet();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a second modal replaces the first, because iOS presents one at a time', async () => {
  const { saved, feed } = services.session.store.getState().account;
  await openBoardSheet();

  saved.openDeadlineSheet(feed.store.getState().copy.items[0]);

  await screen.findByTestId('month-grid');
  expect(getModalLabels()).toHaveLength(1);
});

test('a toast shows inside an open modal, which covers the rest of the app', async () => {
  await openBoardSheet();

  services.toasts.show({ message: 'Could not open' });

  await screen.findByText('Could not open');
  expect(within(getVisibleModals()[0]).getByText('Could not open')).toBeOnTheScreen();
});

test('a toast with an action waits until the modal has closed', async () => {
  await openBoardSheet();
  services.toasts.show({ message: 'Could not save', action: { label: 'Retry', onPress: jest.fn() } });

  await pressByRole('switch', 'Unread only');
  expect(screen.queryByText('Could not save')).not.toBeOnTheScreen();

  await pressByRole('button', 'Close');
  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
});

test('a toast shows above a keyboard that is already open', async () => {
  const [screenHeight, keyboardHeight] = [800, 300];
  const keyboardEvent = { endCoordinates: { screenY: screenHeight - keyboardHeight, height: keyboardHeight } };
  DeviceEventEmitter.emit('keyboardWillShow', keyboardEvent);
  DeviceEventEmitter.emit('keyboardDidShow', keyboardEvent);

  services.toasts.show({ message: 'Could not open' });
  await screen.findByText('Could not open');
  const container = screen.getByTestId('toast-host');
  fireEvent(container, 'layout', { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: screenHeight } } });

  await waitFor(() => expect(container).toHaveStyle({ paddingBottom: keyboardHeight }));
});
