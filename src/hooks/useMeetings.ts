import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { ApiCall, ApiClient } from '../services/api/apiClient';
import { invalidateAreas } from '../services/cache/invalidation';
import type { RequestBody, Schema } from '../types/api';
import { useApiMutation, useApiQuery } from './useApi';
import { calendarKeys } from './useCalendar';
import { useMembership } from './useMembership';

export type MeetingFields = RequestBody<'/orgs/{orgId}/meetings', 'post'>;

const meetingKeys = { detail: (orgId: string, meetingId: string) => [orgId, 'meeting', meetingId] };

/** Refreshes everything that shows one meeting. */
export function invalidateMeeting(
  queryClient: QueryClient,
  orgId: string,
  meetingId: string,
): void {
  void invalidateAreas(queryClient, orgId, ['home', 'rooms']);
  void queryClient.invalidateQueries({ queryKey: calendarKeys.all(orgId) });
  void queryClient.invalidateQueries({ queryKey: meetingKeys.detail(orgId, meetingId) });
}

export function useMeeting(meetingId: string) {
  const { orgId } = useMembership();
  return useApiQuery(meetingKeys.detail(orgId, meetingId), api =>
    api.GET('/orgs/{orgId}/meetings/{meetingId}', { params: { path: { orgId, meetingId } } }),
  );
}

function useMeetingMutation<Variables = void>(
  request: (
    api: ApiClient,
    orgId: string,
    variables: Variables,
  ) => ApiCall<Schema<'MeetingDetail'>>,
) {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return useApiMutation((api, variables: Variables) => request(api, orgId, variables), {
    onSuccess(meeting) {
      queryClient.setQueryData(meetingKeys.detail(orgId, meeting.id), meeting);
      invalidateMeeting(queryClient, orgId, meeting.id);
    },
  });
}

export function useCreateMeeting() {
  return useMeetingMutation((api, orgId, body: MeetingFields) =>
    api.POST('/orgs/{orgId}/meetings', { params: { path: { orgId } }, body }),
  );
}

export function useEditMeeting(meetingId: string) {
  return useMeetingMutation((api, orgId, body: MeetingFields & { revision: number }) =>
    api.PUT('/orgs/{orgId}/meetings/{meetingId}', { params: { path: { orgId, meetingId } }, body }),
  );
}

export function useCancelMeeting(meetingId: string) {
  return useMeetingMutation((api, orgId) =>
    api.POST('/orgs/{orgId}/meetings/{meetingId}/cancel', {
      params: { path: { orgId, meetingId } },
    }),
  );
}

export function useRespondToMeeting(meetingId: string) {
  return useMeetingMutation((api, orgId, response: 'accepted' | 'declined') =>
    api.PUT('/orgs/{orgId}/meetings/{meetingId}/response', {
      params: { path: { orgId, meetingId } },
      body: { response },
    }),
  );
}
