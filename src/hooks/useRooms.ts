import { useQueryClient } from '@tanstack/react-query';
import { invalidateAreas } from '../services/cache/invalidation';
import type { RequestBody } from '../types/api';
import { useApiMutation, useApiQuery } from './useApi';
import { calendarKeys } from './useCalendar';
import { useMembership } from './useMembership';

export interface TimeSlot {
  date: string;
  startTime: string;
  endTime: string;
}

export function useRooms() {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'rooms', 'list'], api =>
    api.GET('/orgs/{orgId}/rooms', { params: { path: { orgId } } }),
  );
}

/** Other people's bookings send no event, so each use fetches again. */
export function useRoomAvailability(query: TimeSlot & { meetingId?: string }) {
  const { orgId } = useMembership();
  return useApiQuery(
    [orgId, 'rooms', 'availability', query],
    api => api.GET('/orgs/{orgId}/rooms/availability', { params: { path: { orgId }, query } }),
    { isTransient: true, staleTime: 0 },
  );
}

function useInvalidateRooms(): () => Promise<unknown> {
  const { orgId } = useMembership();
  const queryClient = useQueryClient();
  return () =>
    Promise.all([
      invalidateAreas(queryClient, orgId, ['rooms', 'meeting', 'home']),
      queryClient.invalidateQueries({ queryKey: calendarKeys.all(orgId) }),
    ]);
}

/** Adds a room or, given `roomId`, edits it. */
export function useSaveRoom(roomId?: string) {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, body: RequestBody<'/orgs/{orgId}/rooms', 'post'>) =>
      roomId
        ? api.PUT('/orgs/{orgId}/rooms/{roomId}', { params: { path: { orgId, roomId } }, body })
        : api.POST('/orgs/{orgId}/rooms', { params: { path: { orgId } }, body }),
    { onSuccess: useInvalidateRooms() },
  );
}

export function useDeleteRoom() {
  const { orgId } = useMembership();
  return useApiMutation(
    (api, roomId: string) =>
      api.DELETE('/orgs/{orgId}/rooms/{roomId}', { params: { path: { orgId, roomId } } }),
    { onSuccess: useInvalidateRooms() },
  );
}
