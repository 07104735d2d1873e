import { useApiQuery } from './useApi';
import { useMembership } from './useMembership';

export function useReport(month: string, unitId: string | undefined) {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'reports', 'kpis', month, unitId], api =>
    api.GET('/orgs/{orgId}/reports/kpis', {
      params: { path: { orgId }, query: { month, unitId } },
    }),
  );
}

export function useStuckWork(unitId: string | undefined) {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'documents', 'stuckWork', unitId], api =>
    api.GET('/orgs/{orgId}/reports/stuck-work', { params: { path: { orgId }, query: { unitId } } }),
  );
}

export function useReportUnits() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'units', 'reportScope'], api =>
    api.GET('/orgs/{orgId}/reports/units', { params: { path: { orgId } } }),
  );
}
