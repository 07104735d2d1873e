import pLimit from 'p-limit';
import type { KeyValueStorage } from '../device/types';

export interface StoredValue<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

const FORMAT_VERSION = 1;

/** A JSON value under `key`, stored as `{ version, value }`. Writes apply in call order. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
): StoredValue<Value> {
  const runInOrder = pLimit(1);

  return {
    async read() {
      const text = await runInOrder(() => storage.getItem(key));
      if (text === null) return null;
      const { version, value } = JSON.parse(text) as { version: number; value: Value };
      if (version !== FORMAT_VERSION)
        throw new Error(`Stored value "${key}" has version ${version}, expected ${FORMAT_VERSION}`);
      return value;
    },
    write: value =>
      runInOrder(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))),
    remove: () => runInOrder(() => storage.removeItem(key)),
  };
}
