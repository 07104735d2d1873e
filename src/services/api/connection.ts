import { createStore, type StoreApi } from 'zustand/vanilla';

/** "Online" means that our server answers. */
export interface Connection {
  store: StoreApi<{ isOnline: boolean }>;
  reportReachability(isOnline: boolean): void;
  /** Asks the server now. While offline this repeats until the server answers. */
  probe(): void;
  close(): void;
}

const PROBE_INTERVAL_MS = 3000;

/** `sendProbe` makes a request whose result reaches `reportReachability`. */
export function createConnection(sendProbe: () => Promise<unknown>): Connection {
  const store = createStore(() => ({ isOnline: true }));
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function probe(): void {
    if (!isClosed) sendProbe().catch(() => {});
  }

  return {
    store,
    probe,
    reportReachability(isOnline) {
      clearTimeout(probeTimer);
      if (isClosed) return;
      if (!isOnline) probeTimer = setTimeout(probe, PROBE_INTERVAL_MS);
      if (isOnline !== store.getState().isOnline) store.setState({ isOnline });
    },
    close() {
      isClosed = true;
      clearTimeout(probeTimer);
    },
  };
}
