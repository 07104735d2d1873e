import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, hasErrorCode, isRefusal, toErrorDetail, type ErrorDetail } from '../../errors';
import type { StoredValue } from '../storedValue';
import type { ActionType, NewAction, StoredAction } from './actions';

export interface QueueItem<Type extends ActionType = ActionType> extends StoredAction<Type> {
  /** Set once the action will never be sent. The item then stays until the user dismisses it. */
  refusal: ErrorDetail | null;
}

export interface ActionQueue {
  store: StoreApi<{ items: QueueItem[] }>;
  restore(): Promise<void>;
  /**
   * Resolves once the action is stored, which is before it is sent. Sending waits for the result
   * of `loadPayload`. If that fails or the app restarts first, `action.payload` is sent.
   */
  enqueue<Type extends ActionType>(
    action: NewAction<Type>,
    loadPayload?: () => Promise<NewAction<Type>['payload']>,
  ): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Sends waiting actions now, ignoring their backoff. */
  flush(): void;
  /** `listener` receives each action that was sent or refused. Returns the unsubscriber. */
  subscribeToOutcomes(listener: (item: QueueItem) => void): () => void;
  close(): void;
}

export interface ActionQueueOptions {
  storedItems: StoredValue<QueueItem[]>;
  send(action: StoredAction): Promise<void>;
  initialBackoffMs?: number;
}

/** The server keeps idempotency keys for 90 days, so a replay within this time is safe. */
const ACTION_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const MAXIMUM_BACKOFF_FACTOR = 60;

/** Each lane sends one action at a time. Uploads have their own, so that none delays a decision. */
const LANES = ['request', 'upload'] as const;
type Lane = (typeof LANES)[number];

function getLane({ fileKeys }: QueueItem): Lane {
  return fileKeys?.length ? 'upload' : 'request';
}

export function createActionQueue({
  storedItems,
  send,
  initialBackoffMs = 1000,
}: ActionQueueOptions): ActionQueue {
  const store = createStore<{ items: QueueItem[] }>(() => ({ items: [] }));
  const backoffs = new Map<string, { failureCount: number; retryAt: number }>();
  const outcomeListeners = new Set<(item: QueueItem) => void>();
  const heldItemIds = new Set<string>();
  const runInOrder = pLimit(1);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const busyLanes = new Set<Lane>();
  let isClosed = false;

  /** Stores the change before it shows. Updates run one at a time, so none overwrites another. */
  function updateItems(update: (items: QueueItem[]) => QueueItem[]): Promise<void> {
    return runInOrder(async () => {
      const items = update(store.getState().items);
      await storedItems.write(items);
      store.setState({ items });
    });
  }

  /** The oldest waiting item of each subject. */
  function listSendableItems(): QueueItem[] {
    const firstItems = new Map<string, QueueItem>();
    for (const item of store.getState().items) {
      if (!item.refusal && !firstItems.has(item.subjectId)) firstItems.set(item.subjectId, item);
    }
    return [...firstItems.values()].filter(item => !heldItemIds.has(item.id));
  }

  const getRetryTime = (item: QueueItem): number => backoffs.get(item.id)?.retryAt ?? 0;

  function findDueItem(lane: Lane): QueueItem | undefined {
    return listSendableItems().find(
      item => getLane(item) === lane && getRetryTime(item) <= Date.now(),
    );
  }

  function postponeItem({ id }: QueueItem): void {
    const failureCount = backoffs.get(id)?.failureCount ?? 0;
    const jitter = 0.5 + Math.random() / 2;
    const delayMs = initialBackoffMs * Math.min(2 ** failureCount, MAXIMUM_BACKOFF_FACTOR) * jitter;
    backoffs.set(id, { failureCount: failureCount + 1, retryAt: Date.now() + delayMs });
  }

  /** Resolves to the refusal, or to null on success. Rejects if the action should be sent again. */
  async function attemptItem(item: QueueItem): Promise<ErrorDetail | null> {
    if (Date.now() - item.createdAt > ACTION_LIFETIME_MS)
      return { code: 'ACTION_EXPIRED', params: {} };
    try {
      await send(item);
      return null;
    } catch (error) {
      if (isRefusal(error)) return toErrorDetail(error);
      throw error;
    }
  }

  async function sendItem(item: QueueItem): Promise<void> {
    try {
      const refusal = await attemptItem(item);
      // A newer queue may own the stored items by now. It replays this action under the same key.
      if (isClosed) return;
      const outcome = { ...item, refusal };
      await updateItems(items =>
        refusal
          ? items.map(other => (other.id === item.id ? outcome : other))
          : items.filter(other => other.id !== item.id),
      );
      backoffs.delete(item.id);
      outcomeListeners.forEach(listener => listener(outcome));
    } catch (error) {
      if (hasErrorCode(error, 'UNAUTHENTICATED')) isClosed = true;
      else postponeItem(item);
    }
  }

  async function drainLane(lane: Lane): Promise<void> {
    busyLanes.add(lane);
    for (let item = findDueItem(lane); item && !isClosed; item = findDueItem(lane))
      await sendItem(item);
    busyLanes.delete(lane);
    sendDueItems();
  }

  /** Starts each idle lane that has a due item, and sets the timer for the earliest retry. */
  function sendDueItems(): void {
    clearTimeout(retryTimer);
    if (isClosed) return;
    for (const lane of LANES) if (!busyLanes.has(lane) && findDueItem(lane)) void drainLane(lane);

    const retryTimes = listSendableItems()
      .filter(item => !busyLanes.has(getLane(item)))
      .map(getRetryTime);
    if (retryTimes.length > 0)
      retryTimer = setTimeout(sendDueItems, Math.min(...retryTimes) - Date.now());
  }

  async function replacePayload(id: string, loadPayload: () => Promise<QueueItem['payload']>) {
    const payload = await loadPayload();
    if (isClosed) return;
    await updateItems(items => items.map(item => (item.id === id ? { ...item, payload } : item)));
  }

  function releaseItem(id: string): void {
    heldItemIds.delete(id);
    sendDueItems();
  }

  return {
    store,
    async restore() {
      store.setState({ items: (await storedItems.read()) ?? [] });
    },
    async enqueue(action, loadPayload) {
      const item: QueueItem = { ...action, id: createUuid(), createdAt: Date.now(), refusal: null };
      if (loadPayload) heldItemIds.add(item.id);
      await updateItems(items => [...items, item]).catch(() => {
        throw new AppError('STORAGE_FAILED');
      });
      const release = (): void => releaseItem(item.id);
      if (loadPayload) replacePayload(item.id, loadPayload).then(release, release);
      sendDueItems();
    },
    dismiss: id => updateItems(items => items.filter(item => item.id !== id || !item.refusal)),
    flush() {
      backoffs.clear();
      sendDueItems();
    },
    subscribeToOutcomes(listener) {
      outcomeListeners.add(listener);
      return () => outcomeListeners.delete(listener);
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
