import { useApiQuery, usePagedQuery } from './useApi';
import { useMembership } from './useMembership';

/** The area is `documents` because the calendar lists deadlines, which a document change refreshes. */
export const calendarKeys = { all: (orgId: string) => [orgId, 'documents', 'calendar'] };

export function useCalendar(startDate: string, dayCount: number) {
  const { orgId } = useMembership();
  return useApiQuery([...calendarKeys.all(orgId), startDate, dayCount], api =>
    api.GET('/orgs/{orgId}/calendar', {
      params: { path: { orgId }, query: { startDate, dayCount } },
    }),
  );
}

export function useDeadlines(date: string) {
  const { orgId } = useMembership();
  return usePagedQuery([orgId, 'documents', 'deadlines', date], (api, cursor) =>
    api.GET('/orgs/{orgId}/calendar/deadlines', {
      params: { path: { orgId }, query: { date, cursor } },
    }),
  );
}
