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
