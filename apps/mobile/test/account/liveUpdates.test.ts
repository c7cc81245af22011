import { AppState } from 'react-native';
import { createStore } from 'zustand';

import { openEventStream } from '../../src/usecases/account/eventStream';
import { createLiveUpdates } from '../../src/usecases/account/liveUpdates';

jest.mock('../../src/usecases/account/eventStream');

const closeStream = jest.fn();
let stopLiveUpdates;

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(openEventStream).mockReturnValue(closeStream);
  AppState.currentState = 'active';
  const base = { ports: { apiUrl: '' }, connection: { store: createStore(() => ({ online: true })) } };
  stopLiveUpdates = createLiveUpdates(base, jest.fn(), 'token').start();
});

afterEach(() => stopLiveUpdates());

const emitAppStates = (...states) => {
  const [[, listener]] = jest.mocked(AppState.addEventListener).mock.calls;
  for (const state of states) {
    AppState.currentState = state;
    listener(state);
  }
};

test('a system overlay on iOS does not reconnect the event stream', () => {
  emitAppStates('inactive', 'active');

  expect(closeStream).not.toHaveBeenCalled();
  expect(openEventStream).toHaveBeenCalledTimes(1);
});

test('the event stream closes in the background', () => {
  emitAppStates('inactive', 'background');

  expect(closeStream).toHaveBeenCalled();
  expect(openEventStream).toHaveBeenCalledTimes(1);
});

test.each([
  ['iOS', ['inactive', 'background', 'inactive', 'active']],
  ['Android', ['background', 'active']],
])('a return to the foreground on %s reopens the event stream once', (_platform, states) => {
  emitAppStates(...states);

  expect(openEventStream).toHaveBeenCalledTimes(2);
});
