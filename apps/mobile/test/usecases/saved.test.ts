import { ApiError } from '@kkachi/api';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { createI18n } from '../../src/app/locales/createI18n';
import { UNSAVED } from '../../src/entities/savedItems';
import { createSaved } from '../../src/usecases/saved/saved';
import { selectSaveState } from '../../src/usecases/saved/savedStore';
import { createToasts } from '../../src/usecases/toasts';

const FIELDS = { ownDeadlineAt: '2027-03-18T14:59:59.999Z', applied: true };
const POST = { id: '1', deadlineAt: '2027-03-20T14:59:59.999Z', ...UNSAVED };
const SAVED_POST = { ...POST, ...FIELDS, saved: true };

const flushPromises = () => new Promise(setImmediate);

/** `fetchItems` answers `GET /saved`, and `sendWrite` receives every other request. */
const setUpSaved = async (initialItems) => {
  const fetchItems = jest.fn().mockResolvedValue(initialItems);
  const sendWrite = jest.fn().mockResolvedValue(undefined);
  const toasts = createToasts();
  const saved = createSaved({
    api: async (key, request) => (key === 'GET /saved' ? { items: await fetchItems() } : sendWrite(key, request.body)),
    queryClient: new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } }),
    storage: { listSlot: () => ({ read: async () => undefined, write: async () => true }) },
    live: { onHint: jest.fn(), onResync: jest.fn() },
    onClose: jest.fn(),
    i18n: createI18n(
      createStore(() => ({ language: 'en' })),
      'en',
    ),
    toasts,
  });
  if (initialItems) await saved.list.refresh();
  return {
    saved,
    fetchItems,
    sendWrite,
    getToast: () => toasts.store.getState().toast,
    getSaveState: (post = POST) => selectSaveState(saved.store.getState(), post),
  };
};

test("an announcement's own fields apply until the list has loaded", async () => {
  const { getSaveState } = await setUpSaved(undefined);
  expect(getSaveState(SAVED_POST)).toEqual({ saved: true, ...FIELDS });
});

test('the loaded list overrides a stale copy of the announcement', async () => {
  const { getSaveState } = await setUpSaved([]);
  expect(getSaveState(SAVED_POST)).toEqual(UNSAVED);
});

test('a save made before the list has loaded stays saved', async () => {
  const { saved, fetchItems, getSaveState } = await setUpSaved(undefined);
  fetchItems.mockResolvedValue([{ ...POST, saved: true }]);

  saved.toggleSaved(POST);
  await flushPromises();

  expect(getSaveState().saved).toBe(true);
});

test('of four quick taps, only the first and the last are sent', async () => {
  const { saved, sendWrite, getSaveState } = await setUpSaved([]);

  for (let tapCount = 0; tapCount < 4; tapCount++) saved.toggleSaved(POST);
  await flushPromises();

  expect(sendWrite.mock.calls.map(([key]) => key)).toEqual(['PUT /saved/{id}', 'DELETE /saved/{id}']);
  expect(getSaveState()).toEqual(UNSAVED);
});

test('a request carries only the changed field', async () => {
  const { saved, sendWrite } = await setUpSaved([SAVED_POST]);

  saved.updateFields(POST, { applied: false });

  expect(sendWrite).toHaveBeenCalledWith('PUT /saved/{id}', { applied: false });
});

test('undoing an unsave whose response was lost still restores both fields', async () => {
  const { saved, fetchItems, sendWrite, getToast } = await setUpSaved([SAVED_POST]);
  sendWrite.mockRejectedValueOnce(new Error('timeout'));
  fetchItems.mockResolvedValue([]);

  saved.toggleSaved(POST);
  getToast().action.onPress();
  await flushPromises();

  expect(sendWrite).toHaveBeenLastCalledWith('PUT /saved/{id}', FIELDS);
});

test('a rejected unsave rolls back with both fields', async () => {
  const { saved, sendWrite, getSaveState } = await setUpSaved([SAVED_POST]);
  sendWrite.mockRejectedValue(new ApiError(500, 'internal', 'failed'));

  saved.toggleSaved(POST);
  await flushPromises();

  expect(getSaveState()).toEqual({ saved: true, ...FIELDS });
});

test('a save over the limit names the limit', async () => {
  const { saved, sendWrite, getToast } = await setUpSaved([]);
  sendWrite.mockRejectedValue(new ApiError(409, 'too_many_saved', 'over the limit'));

  saved.toggleSaved(POST);
  await flushPromises();

  expect(getToast()).toEqual({ message: expect.stringContaining('up to 1000') });
});

test('a refetch keeps the identity of an item that only changed index', async () => {
  const { saved, fetchItems } = await setUpSaved([SAVED_POST]);
  fetchItems.mockResolvedValue([{ ...SAVED_POST, id: '2' }, { ...SAVED_POST }]);

  await saved.list.refresh();

  expect(saved.store.getState().items[1]).toBe(SAVED_POST);
});
