import { waitFor } from '@testing-library/react-native';
import { createSession } from '../src/services/session/createSession';
import { createFakeDevice } from './support/fakeDevice';
import {
  createErrorResponse,
  createUser,
  installInMemoryApi,
  testConfig,
} from './support/inMemoryApi';

const APPROVE_ROUTE = 'POST /orgs/{orgId}/approvals/{approvalId}/approve';
const approval = {
  type: 'approve',
  orgId: 'org',
  subjectId: 'document',
  label: 'Letter',
  payload: { approvalId: 'step', comment: '' },
};
let device, api, session;

async function startApp() {
  session?.close();
  session = createSession(device, testConfig);
  await session.restore();
}

async function signIn(userId = 'user-a') {
  await session.signIn(`token-of-${userId}`, createUser(userId));
  await session.setPin('246810');
}

const getState = () => session.store.getState();
const listTokensSentTo = route =>
  api.requests
    .filter(request => request.route === route)
    .map(request => request.headers.authorization);

beforeEach(async () => {
  device = createFakeDevice();
  api = installInMemoryApi({ 'POST /auth/sign-out': () => ({}) });
  await startApp();
  await signIn();
});
afterEach(() => session.close());

describe('the PIN', () => {
  it('is required after a restart', async () => {
    await startApp();

    expect(getState().isLocked).toBe(true);
  });

  it('is stored only as a hash', () => {
    expect(device.secureStorage.entries.get('credentials')).not.toContain('"246810"');
  });

  it('counts failures across a restart', async () => {
    for (let attempt = 0; attempt < 4; attempt += 1) await session.verifyPin('000000');
    await startApp();

    await session.verifyPin('000000');

    expect(getState()).toMatchObject({ credentials: null, signOutReason: 'pinFailures' });
  });

  it('resets the count after a success', async () => {
    await session.verifyPin('000000');

    await session.verifyPin('246810');

    expect(getState().credentials.pinFailureCount).toBe(0);
  });
});

describe('start-up', () => {
  it('keeps the token in the keychain only', () => {
    expect([...device.storage.entries.values()].join()).not.toContain('token-of-user-a');
  });

  it('discards keychain entries of an earlier installation', async () => {
    device.storage.entries.clear();

    await startApp();

    expect(getState()).toMatchObject({ isRestored: true, credentials: null });
    expect(device.secureStorage.entries.has('credentials')).toBe(false);
  });

  it('shows sign-in when the keychain throws', async () => {
    device.secureStorage.getItem = () => Promise.reject(new Error('Keystore unavailable'));

    await startApp();

    expect(getState()).toMatchObject({ isRestored: true, credentials: null });
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    await session.signOut('requested');

    await waitFor(() =>
      expect(listTokensSentTo('POST /auth/sign-out')).toContain('Bearer token-of-user-a'),
    );
  });

  it('revokes the token at the next start if the server was unreachable', async () => {
    api = installInMemoryApi();
    await session.signOut('requested');
    api = installInMemoryApi({ 'POST /auth/sign-out': () => ({}) });

    await startApp();

    await waitFor(() =>
      expect(listTokensSentTo('POST /auth/sign-out')).toContain('Bearer token-of-user-a'),
    );
  });

  it('deletes the cache, form drafts and downloads', async () => {
    const { queryClient, formDrafts, files } = getState().account;
    queryClient.setQueryData(['org', 'documents'], 'Secret title');
    formDrafts.set('form', 'Secret title');
    await files.download('/file');
    await waitFor(() => expect([...device.storage.entries.keys()].join()).toContain('cache|'));

    await session.signOut('requested');

    expect([...device.storage.entries.keys()]).toEqual(['settings']);
    expect(device.storedFiles.size).toBe(0);
  });

  it('follows a 401', async () => {
    api.handlers['GET /me'] = () => createErrorResponse(401, 'UNAUTHENTICATED');

    getState().account.connection.probe();

    await waitFor(() => expect(getState().signOutReason).toBe('expired'));
  });
});

describe('an action queued before sign-out', () => {
  beforeEach(async () => {
    await getState().account.queue.enqueue(approval);
    await session.signOut('requested');
    api.handlers[APPROVE_ROUTE] = () => ({ id: 'document', status: 'approved', refNo: null });
  });

  it('is neither shown to nor sent by another user', async () => {
    await signIn('user-b');

    expect(getState().account.queue.store.getState().items).toEqual([]);
    expect(listTokensSentTo(APPROVE_ROUTE)).toEqual([]);
  });

  it('is sent when the same user signs in again', async () => {
    await signIn('user-a');

    await waitFor(() =>
      expect(listTokensSentTo(APPROVE_ROUTE)).toEqual(['Bearer token-of-user-a']),
    );
  });
});
