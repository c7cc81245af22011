import { createStore } from 'zustand';

import { createAccess } from '../../src/usecases/access/access';

const neverResolve = () => new Promise(() => {});
const createErrorResponse = (status, code) => ({ status, text: JSON.stringify({ error: { code, message: code } }) });

const createTestAccess = ({ secrets = new Map(), transport = jest.fn(neverResolve), provider = {} } = {}) => {
  const vault = {
    read: async (name) => secrets.get(name) ?? null,
    write: async (name, secret) => void secrets.set(name, secret),
    remove: async (name) => void secrets.delete(name),
  };
  const session = { store: createStore(() => ({ expired: false })), end: jest.fn() };
  const base = {
    ports: { vault, signInProviders: { naver: provider, google: provider } },
    connection: { transport, store: createStore(() => ({ online: true })) },
  };
  return { access: createAccess(base, session), session, secrets, transport };
};

const createAccount = (fields) => ({
  token: 'token',
  provider: 'naver',
  api: jest.fn(),
  storage: { wipe: jest.fn() },
  ...fields,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('memos that cannot be sent within three seconds count as at risk', async () => {
  const { access } = createTestAccess();
  expect(await access.wouldLoseMemos({ memos: { flush: async () => 0 } })).toBe(false);
  expect(await access.wouldLoseMemos({ memos: { flush: async () => 2 } })).toBe(true);

  const result = access.wouldLoseMemos({ memos: { flush: neverResolve } });
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toBe(true);
});

test('sign-outs on an unreachable network end at once, and later launches revoke each token', async () => {
  const { access, session, secrets } = createTestAccess({ provider: { signOut: neverResolve } });
  await access.signOut(createAccount({ token: 'first' }));
  await access.signOut(createAccount({ token: 'second' }));
  expect(session.end).toHaveBeenCalledTimes(2);

  for (const reply of [createErrorResponse(503, 'unavailable'), { status: 401, text: '<html>Wi-Fi login</html>' }]) {
    createTestAccess({ secrets, transport: async () => reply });
    await jest.runAllTimersAsync();
  }

  const transport = jest
    .fn()
    .mockResolvedValueOnce(createErrorResponse(401, 'unauthorized'))
    .mockResolvedValue({ status: 204 });
  createTestAccess({ secrets, transport });
  await jest.runAllTimersAsync();
  expect(transport.mock.calls.map(([{ path, headers }]) => `${path} ${headers.authorization}`)).toEqual([
    '/auth/logout Bearer first',
    '/auth/logout Bearer second',
  ]);
  expect(secrets.size).toBe(0);
});

test('a provider that never responds does not block deletion', async () => {
  const account = createAccount();
  const deletion = createTestAccess({ provider: { authorize: neverResolve } }).access.deleteAccount(account);
  await jest.advanceTimersByTimeAsync(60_000);
  await deletion;
  expect(account.api).toHaveBeenCalledWith('DELETE /me', { body: {} });
});

test('Google is unlinked only once the account is gone, and a failed unlink is ignored', async () => {
  const provider = { unlink: jest.fn().mockRejectedValue(new Error('refused')) };
  const { access, session } = createTestAccess({ provider });
  const account = createAccount({ provider: 'google', api: jest.fn().mockRejectedValueOnce(new Error('down')) });

  await expect(access.deleteAccount(account)).rejects.toThrow('down');
  expect(provider.unlink).not.toHaveBeenCalled();
  expect(session.end).not.toHaveBeenCalled();

  await access.deleteAccount(account);
  expect(provider.unlink).toHaveBeenCalledTimes(1);
  expect(session.end).toHaveBeenCalledTimes(1);
});

test('a 401 that arrives before the deletion response is not treated as an expiry', async () => {
  const { access, session } = createTestAccess();
  const account = createAccount({ provider: 'google', api: async () => session.store.setState({ expired: true }) });
  await access.deleteAccount(account);
  expect(session.store.getState().expired).toBe(false);
  expect(account.storage.wipe).toHaveBeenCalledWith({ expired: false });
});
