import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { QueueItem } from '../services/queue/actionQueue';
import type { ActionType, NewAction } from '../services/queue/actions';
import { useMembership } from './useMembership';
import { useAccountServices } from './useServices';

/** Every waiting and refused action of the account, oldest first. */
export function useQueueItems(): QueueItem[] {
  return useStore(useAccountServices().queue.store, state => state.items);
}

/** The actions on `subjectId` that have been neither sent nor refused. */
export function useWaitingActions(subjectId: string): QueueItem[] {
  const items = useQueueItems();
  return useMemo(
    () => items.filter(item => item.subjectId === subjectId && !item.refusal),
    [items, subjectId],
  );
}

export function isActionOfType<Type extends ActionType>(
  item: QueueItem,
  ...types: Type[]
): item is QueueItem<Type> {
  return (types as ActionType[]).includes(item.type);
}

/** A write that works offline. The mutation succeeds once the action is stored on the phone. */
export function useEnqueueAction<Type extends ActionType>(): UseMutationResult<
  void,
  Error,
  Omit<NewAction<Type>, 'orgId'>
> {
  const { queue } = useAccountServices();
  const { orgId } = useMembership();
  return useMutation({ mutationFn: action => queue.enqueue({ ...action, orgId }) });
}
