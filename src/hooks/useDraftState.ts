import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useAccountServices } from './useServices';

/** Like `useState`, with a value that survives a restart. `name` and `initialValue` must be constant. */
export function useDraftState<Value>(
  name: string,
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const { formDrafts } = useAccountServices();
  const [value, setValue] = useState(() => formDrafts.get<Value>(name) ?? initialValue);
  useEffect(
    () => formDrafts.set(name, value === initialValue ? undefined : value),
    [formDrafts, name, value, initialValue],
  );
  return [value, setValue];
}
