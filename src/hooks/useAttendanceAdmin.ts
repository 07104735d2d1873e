import { useQueryClient } from '@tanstack/react-query';
import { invalidateAreas } from '../services/cache/invalidation';
import type { RequestBody, Schema } from '../types/api';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';

export type AttendanceStatus = keyof Schema<'AttendanceCounts'>;
export type AttendanceSettings = RequestBody<'/orgs/{orgId}/attendance/settings', 'put'>;
export type HolidayFields = RequestBody<'/orgs/{orgId}/holidays', 'post'>;
type Review = RequestBody<'/orgs/{orgId}/attendance/records/{recordId}/review', 'post'>;

/** Working days and the time zone affect Home, attendance, reports and the calendar. */
function useRefreshOrganisation() {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: [orgId] });
}

export function useRosterSummary() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'attendance', 'summary'], api =>
    api.GET('/orgs/{orgId}/attendance/summary', { params: { path: { orgId } } }),
  );
}

export function useRoster(status: AttendanceStatus | undefined, search: string) {
  const { orgId } = useMembership();
  return usePagedQuery(
    [orgId, 'attendance', 'roster', status, search],
    (api, cursor) =>
      api.GET('/orgs/{orgId}/attendance/roster', {
        params: { path: { orgId }, query: { status, search, cursor } },
      }),
    { isTransient: search !== '' },
  );
}

export function useFlaggedRecords() {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'attendance', 'flagged'], (api, cursor) =>
    api.GET('/orgs/{orgId}/attendance/flagged', { params: { path: { orgId }, query: { cursor } } }),
  );
}

export function useReviewRecord(recordId: string) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation(
    (api, body: Review) =>
      api.POST('/orgs/{orgId}/attendance/records/{recordId}/review', {
        params: { path: { orgId, recordId } },
        body,
      }),
    { onSuccess: () => invalidateAreas(queryClient, orgId, ['home', 'attendance', 'reports']) },
  );
}

export function useAttendanceSettings() {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'attendance', 'settings'],
    api => api.GET('/orgs/{orgId}/attendance/settings', { params: { path: { orgId } } }),
    { staleTime: 0 },
  );
}

export function useSaveAttendanceSettings() {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, body: AttendanceSettings) =>
      api.PUT('/orgs/{orgId}/attendance/settings', { params: { path: { orgId } }, body }),
    { onSuccess: useRefreshOrganisation() },
  );
}

export function useTimeZones() {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'timeZones'],
    api => api.GET('/orgs/{orgId}/time-zones', { params: { path: { orgId } } }),
    { isTransient: true },
  );
}

export function useHolidays() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'holidays'], api =>
    api.GET('/orgs/{orgId}/holidays', { params: { path: { orgId } } }),
  );
}

/** Adds a holiday if `holidayId` is undefined. */
export function useSaveHoliday(holidayId: string | undefined) {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, body: HolidayFields) =>
      holidayId
        ? api.PUT('/orgs/{orgId}/holidays/{holidayId}', {
            params: { path: { orgId, holidayId } },
            body,
          })
        : api.POST('/orgs/{orgId}/holidays', { params: { path: { orgId } }, body }),
    { onSuccess: useRefreshOrganisation() },
  );
}

export function useDeleteHoliday() {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, holidayId: string) =>
      api.DELETE('/orgs/{orgId}/holidays/{holidayId}', { params: { path: { orgId, holidayId } } }),
    { onSuccess: useRefreshOrganisation() },
  );
}
