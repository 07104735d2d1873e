import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { createApiClient } from '../src/services/api/apiClient';
import { createActionQueue } from '../src/services/queue/actionQueue';
import { sendDecision } from '../src/services/queue/sendDecision';
import { createStoredValue } from '../src/services/storedValue';
import { startFaultProxy } from './support/faultProxy';
import { expect, test } from './support/fixtures';

const ACTION_COUNT = 1000;
const BATCH_SIZE = 50;
const SEED = 2027;
const CLIENT_TIMEOUT_MS = 1000;

/** Submits documents for the Chief of Cabinet, and withdraws every tenth. */
async function createSteps(secretariat, indexes) {
  return Promise.all(
    indexes.map(async index => {
      const { id } = await secretariat.call('POST', '/documents', {
        direction: 'internal',
        title: `Letter ${index}`,
      });
      await secretariat.call('POST', `/documents/${id}/submit`, {});
      const { approvalSteps } = await secretariat.call('GET', `/documents/${id}`);
      const isWithdrawn = index % 10 === 0;
      if (isWithdrawn) await secretariat.call('POST', `/documents/${id}/withdraw`);
      return {
        documentId: id,
        approvalId: approvalSteps[0].approvalId,
        type: index % 4 === 1 ? 'reject' : 'approve',
        isWithdrawn,
      };
    }),
  );
}

async function listDecisions(secretariat, documentId) {
  const { items } = await secretariat.call('GET', `/documents/${documentId}/timeline`);
  return items
    .map(event => event.action)
    .filter(action => action === 'approved' || action === 'rejected');
}

test('each of 1,000 queued actions is applied once or refused for a valid reason, despite faults and restarts', async ({
  server,
  connectApi,
}) => {
  test.setTimeout(600_000);
  const secretariat = await connectApi('secretariat');
  const { token, orgId } = await connectApi('cabinet');

  const faultArbitrary = fc.oneof(
    { weight: 140, arbitrary: fc.constant(null) },
    { weight: 25, arbitrary: fc.constant('dropRequest') },
    { weight: 33, arbitrary: fc.constant('dropResponse') },
    { weight: 2, arbitrary: fc.constant('delay') },
  );
  const faults = fc.sample(faultArbitrary, { seed: SEED, numRuns: 5 * ACTION_COUNT });
  const proxy = await startFaultProxy(
    server.serverUrl,
    () => faults.pop(),
    CLIENT_TIMEOUT_MS * 1.2,
  );

  const entries = new Map();
  const storage = {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
  };
  let queue;
  async function restartClient() {
    queue?.close();
    queue = createActionQueue({
      storedItems: createStoredValue(storage, 'queue'),
      initialBackoffMs: 5,
      send(action) {
        const api = createApiClient({
          serverUrl: proxy.url,
          token,
          idempotencyKey: action.id,
          timeoutMs: CLIENT_TIMEOUT_MS,
        });
        return sendDecision({ api, queryClient: new QueryClient() }, action);
      },
    });
    await queue.restore();
    queue.flush();
  }
  const countWaitingItems = () => queue.store.getState().items.filter(item => !item.refusal).length;

  const steps = [];
  await restartClient();
  while (steps.length < ACTION_COUNT) {
    const batch = await createSteps(
      secretariat,
      Array.from({ length: BATCH_SIZE }, (_, index) => steps.length + index),
    );
    steps.push(...batch);
    for (const { documentId, approvalId, type } of batch) {
      await queue.enqueue({
        type,
        orgId,
        subjectId: documentId,
        label: '',
        payload: { approvalId, comment: 'Reason' },
      });
    }
    // Both restarts happen while actions are being sent.
    await restartClient();
    if (steps.length % 250 === 0) await server.run('stop').then(() => server.run('start'));
  }
  await expect.poll(countWaitingItems, { timeout: 300_000 }).toBe(0);
  queue.close();
  proxy.close();

  const refusals = new Map(
    queue.store.getState().items.map(item => [item.subjectId, item.refusal.code]),
  );
  const outcomes = [];
  for (const { documentId } of steps)
    outcomes.push({
      decisions: await listDecisions(secretariat, documentId),
      refusal: refusals.get(documentId),
    });
  expect(outcomes).toEqual(
    steps.map(({ type, isWithdrawn }) =>
      isWithdrawn
        ? { decisions: [], refusal: 'APPROVAL_WITHDRAWN' }
        : { decisions: [type === 'approve' ? 'approved' : 'rejected'] },
    ),
  );
});
