import { AppError } from '../src/errors';
import { createActionQueue } from '../src/services/queue/actionQueue';
import { createStoredValue } from '../src/services/storedValue';
import { createFakeStorage } from './support/fakeDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
let storage, queue, send;

async function startQueue() {
  queue?.close();
  queue = createActionQueue({
    storedItems: createStoredValue(storage, 'queue'),
    send: action => send(action),
  });
  await queue.restore();
  queue.flush();
  await jest.advanceTimersByTimeAsync(0);
}

async function enqueue(label, subjectId = 'document') {
  await queue.enqueue({ type: 'approve', orgId: 'org', subjectId, label, payload: {} });
  await jest.advanceTimersByTimeAsync(0);
}

const failWith = (code, status = undefined) =>
  jest.fn(() => Promise.reject(new AppError(code, {}, status)));
const getItems = () => queue.store.getState().items;
const listSentLabels = () => send.mock.calls.map(([action]) => action.label);

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createFakeStorage();
  send = failWith('UNREACHABLE');
  await startQueue();
});

it('stores an action before it sends it', async () => {
  let storedText;
  send = async () => void (storedText = storage.entries.get('queue'));

  await enqueue('first');

  expect(JSON.parse(storedText)).toMatchObject({ version: 1, value: [{ label: 'first' }] });
});

it('reports an action that cannot be stored, and does not send it', async () => {
  storage.setItem = () => Promise.reject(new Error('Disk full'));

  await expect(enqueue('first')).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
  expect(send).not.toHaveBeenCalled();
});

it('sends three actions in order after restarts offline and during the first request', async () => {
  for (const label of ['first', 'second', 'third']) await enqueue(label);
  await startQueue();
  send = jest.fn(() => new Promise(() => {}));
  await startQueue();
  const [[interruptedAction]] = send.mock.calls;

  send = jest.fn(async () => {});
  await startQueue();

  expect(listSentLabels()).toEqual(['first', 'second', 'third']);
  expect(send.mock.calls[0][0].id).toBe(interruptedAction.id);
});

it.each([
  ['UNREACHABLE', undefined],
  ['VALIDATION_FAILED', 408],
  ['RATE_LIMITED', 429],
  ['INTERNAL_ERROR', 500],
])('retries after %s (%s)', async (code, status) => {
  send = failWith(code, status);
  await enqueue('first');
  send = jest.fn(async () => {});

  await jest.advanceTimersByTimeAsync(1000);

  expect(listSentLabels()).toEqual(['first']);
});

it('backs off between failures', async () => {
  await enqueue('first');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(send.mock.calls.length).toBeLessThanOrEqual(8);
});

it('keeps the action and stops after a 401', async () => {
  send = failWith('UNAUTHENTICATED', 401);
  await enqueue('first');

  await jest.advanceTimersByTimeAsync(600_000);

  expect(send).toHaveBeenCalledTimes(1);
  expect(getItems()).toMatchObject([{ refusal: null }]);
});

it('keeps a refusal across a restart and does not resend it', async () => {
  send = failWith('APPROVAL_WITHDRAWN', 409);
  await enqueue('first');

  await startQueue();

  expect(send).toHaveBeenCalledTimes(1);
  expect(getItems()).toMatchObject([{ refusal: { code: 'APPROVAL_WITHDRAWN' } }]);
});

it('removes a refusal when it is dismissed', async () => {
  send = failWith('APPROVAL_WITHDRAWN', 409);
  await enqueue('first');

  await queue.dismiss(getItems()[0].id);

  expect(getItems()).toEqual([]);
});

it('holds up only later actions on the same subject', async () => {
  send = jest.fn(async ({ label }) => {
    if (label === 'failing') throw new AppError('INTERNAL_ERROR', {}, 500);
  });

  await enqueue('failing', 'first-document');
  await enqueue('same subject', 'first-document');
  await enqueue('other subject', 'second-document');

  expect(listSentLabels()).toEqual(['failing', 'other subject']);
});

it('sends a decision while an upload is still running', async () => {
  send = jest.fn(({ fileKeys }) => (fileKeys ? new Promise(() => {}) : Promise.resolve()));
  await queue.enqueue({ type: 'message', subjectId: 'chat', label: 'upload', fileKeys: ['key'] });

  await enqueue('decision');

  expect(getItems()).toMatchObject([{ label: 'upload' }]);
});

it('shows an action older than 30 days as expired', async () => {
  await enqueue('first');
  jest.setSystemTime(Date.now() + 31 * DAY_MS);
  send = jest.fn();

  await startQueue();

  expect(send).not.toHaveBeenCalled();
  expect(getItems()).toMatchObject([{ refusal: { code: 'ACTION_EXPIRED' } }]);
});
