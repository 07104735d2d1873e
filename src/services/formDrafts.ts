import type { KeyValueStorage } from '../device/types';
import { createStoredValue } from './storedValue';

/** The values of half-filled forms, by form name. They survive a restart but not sign-out. */
export interface FormDrafts {
  restore(): Promise<void>;
  get<Values>(name: string): Values | undefined;
  /** Undefined removes the draft. */
  set(name: string, values: unknown): void;
  erase(): Promise<void>;
}

export function createFormDrafts(storage: KeyValueStorage, key: string): FormDrafts {
  const storedDrafts = createStoredValue<Record<string, unknown>>(storage, key);
  let drafts: Record<string, unknown> = {};
  let isErased = false;

  return {
    async restore() {
      drafts = (await storedDrafts.read()) ?? {};
    },
    get: <Values>(name: string) => drafts[name] as Values | undefined,
    set(name, values) {
      if (isErased) return;
      drafts = { ...drafts, [name]: values };
      // If the write fails, the form still holds the values and the next change writes them again.
      storedDrafts.write(drafts).catch(() => {});
    },
    erase() {
      isErased = true;
      return storedDrafts.remove();
    },
  };
}
