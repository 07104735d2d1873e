import type { Schema } from '../types/api';
import { useApiQuery } from './useApi';
import { useMembership } from './useMembership';

export function useHome() {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'home'],
    api => api.GET('/orgs/{orgId}/home', { params: { path: { orgId } } }),
    { isEssential: true },
  );
}

/** Counts the user's open tasks of the given kinds. It is 0 until Home has loaded. */
export function useTaskCount(...kinds: Schema<'DocumentTaskKind'>[]): number {
  const taskGroups = useHome().data?.taskGroups ?? [];
  return taskGroups
    .filter(({ kind }) => kinds.includes(kind))
    .reduce((total, group) => total + group.count, 0);
}
