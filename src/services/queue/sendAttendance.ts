import type { QueryClient } from '@tanstack/react-query';
import type { LocationResult } from '../../device/types';
import { isRefusal } from '../../errors';
import type { Schema } from '../../types/api';
import { getData, type ApiCall } from '../api/apiClient';
import { invalidateAreas } from '../cache/invalidation';
import type { SendContext, StoredAction } from './actions';

export interface CheckInPayload {
  location: LocationResult;
}

/** A difference of two readings is independent of the clock's offset. It is 0 if the clock was set back. */
function getElapsedMs({ createdAt }: StoredAction): number {
  return Math.max(0, Date.now() - createdAt);
}

/** Keeps `updatedAt`, which pairs with `attendance.now` to give the clock offset. */
function cacheRecord(
  queryClient: QueryClient,
  orgId: string,
  record: Schema<'AttendanceRecord'>,
): void {
  const queryKey = [orgId, 'home'];
  queryClient.setQueryData<Schema<'Home'>>(
    queryKey,
    home => home && { ...home, attendance: { ...home.attendance, record } },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

/** Also refreshes after a refusal, which means that another device has changed the record. */
async function applyResponse(
  queryClient: QueryClient,
  orgId: string,
  call: ApiCall<Schema<'AttendanceRecord'>>,
): Promise<void> {
  const refreshQueries = () => invalidateAreas(queryClient, orgId, ['home', 'attendance']);
  try {
    cacheRecord(queryClient, orgId, await getData(call));
    void refreshQueries();
  } catch (error) {
    if (isRefusal(error)) await refreshQueries();
    throw error;
  }
}

export function sendCheckIn(
  { api, queryClient }: SendContext,
  action: StoredAction<'check_in'>,
): Promise<void> {
  const { orgId, payload } = action;
  const call = api.POST('/orgs/{orgId}/attendance/check-in', {
    params: { path: { orgId } },
    body: { elapsedMs: getElapsedMs(action), location: payload.location },
  });
  return applyResponse(queryClient, orgId, call);
}

export function sendCheckOut(
  { api, queryClient }: SendContext,
  action: StoredAction<'check_out'>,
): Promise<void> {
  const { orgId } = action;
  const call = api.POST('/orgs/{orgId}/attendance/check-out', {
    params: { path: { orgId } },
    body: { elapsedMs: getElapsedMs(action) },
  });
  return applyResponse(queryClient, orgId, call);
}
