import { createActionQueue } from '../src/services/queue/actionQueue';
import { createStoredValue } from '../src/services/storedValue';
import { createFakeStorage } from './support/fakeDevice';

const subject = { orgId: 'org', subjectId: 'attendance:org', label: 'Ministry' };
const CHECK_IN = { ...subject, type: 'check_in', payload: { location: { status: 'unavailable' } } };
const CHECK_OUT = { ...subject, type: 'check_out', payload: null };
const LOCATED_PAYLOAD = { location: { status: 'found', lat: 17.97, lng: 102.61, isMocked: false } };

const loadForever = () => new Promise(() => {});
const settlePromises = () => jest.advanceTimersByTimeAsync(0);

async function openQueue(storage, { isOnline = true } = {}) {
  const sentActions = [];
  const queue = createActionQueue({
    storedItems: createStoredValue(storage, 'queue'),
    async send(action) {
      if (!isOnline) throw new TypeError('Network request failed');
      sentActions.push(action);
    },
  });
  await queue.restore();
  queue.flush();
  await settlePromises();
  return { queue, sentActions };
}

beforeEach(() => void jest.useFakeTimers());

it('sends a check-in with a location that arrives after the tap, before the check-out', async () => {
  const { queue, sentActions } = await openQueue(createFakeStorage());
  await queue.enqueue(
    CHECK_IN,
    () => new Promise(resolve => setTimeout(resolve, 8000, LOCATED_PAYLOAD)),
  );
  await queue.enqueue(CHECK_OUT);

  await jest.advanceTimersByTimeAsync(8000);

  expect(sentActions).toMatchObject([{ type: 'check_in', payload: LOCATED_PAYLOAD }, CHECK_OUT]);
});

it('sends a check-in after the app is killed during the location fix', async () => {
  const storage = createFakeStorage();
  const { queue } = await openQueue(storage);
  await queue.enqueue(CHECK_IN, loadForever);
  queue.close();

  expect((await openQueue(storage)).sentActions).toMatchObject([CHECK_IN]);
});

it('keeps the location of an offline check-in across a restart', async () => {
  const storage = createFakeStorage();
  const { queue } = await openQueue(storage, { isOnline: false });
  await queue.enqueue(CHECK_IN, async () => LOCATED_PAYLOAD);
  await settlePromises();
  queue.close();

  expect((await openQueue(storage)).sentActions).toMatchObject([{ payload: LOCATED_PAYLOAD }]);
});

it('sends actions on other subjects during the location fix', async () => {
  const { queue, sentActions } = await openQueue(createFakeStorage());
  await queue.enqueue(CHECK_IN, loadForever);
  await queue.enqueue({ ...CHECK_OUT, orgId: 'other', subjectId: 'attendance:other' });

  await settlePromises();

  expect(sentActions).toMatchObject([{ orgId: 'other' }]);
});
