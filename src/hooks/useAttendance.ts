import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ActionType } from '../services/queue/actions';
import { readLocation } from '../services/readLocation';
import type { Schema } from '../types/api';
import { useApiQuery } from './useApi';
import { useFormats } from './useFormats';
import { useHome } from './useHome';
import { useMembership } from './useMembership';
import { useWaitingActions } from './useQueue';
import { useAccountServices, useServices } from './useServices';

const TICK_INTERVAL_MS = 15_000;

const getSubjectId = (orgId: string): string => `attendance:${orgId}`;

/** The server's record of today, merged with the actions that wait in the queue. */
export interface WorkDay {
  phase: 'not_started' | 'at_work' | 'finished';
  /** Milliseconds since the epoch, by the server's clock. */
  checkIn: number | null;
  checkOut: number | null;
  workedMs: number;
  record: Schema<'AttendanceRecord'> | null;
  isWaitingToSend: boolean;
  isDayOff: boolean;
}

/** Estimates the server's time from the Home response, so a wrong phone clock changes nothing. */
function useServerTime(attendance: Schema<'TodayAttendance'>): {
  now: number;
  offsetMs: number;
} {
  const { dataUpdatedAt } = useHome();
  const [tickTime, setTickTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTickTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const offsetMs = Date.parse(attendance.now) - dataUpdatedAt;
  return { now: Math.max(tickTime, dataUpdatedAt) + offsetMs, offsetMs };
}

/** `attendance` can be a cached response from an earlier day. */
export function useWorkDay(attendance: Schema<'TodayAttendance'>): WorkDay {
  const { getDate } = useFormats();
  const { now, offsetMs } = useServerTime(attendance);
  const today = getDate(now);
  const record = attendance.record?.date === today ? attendance.record : null;
  const waitingActions = useWaitingActions(getSubjectId(useMembership().orgId));

  function getActionTime(type: ActionType, recordedTime: string | null | undefined): number | null {
    if (recordedTime) return Date.parse(recordedTime);
    const action = waitingActions.find(
      item => item.type === type && getDate(item.createdAt + offsetMs) >= today,
    );
    return action ? action.createdAt + offsetMs : null;
  }

  const checkIn = getActionTime('check_in', record?.checkIn);
  const checkOut = getActionTime('check_out', record?.checkOut);
  const startedPhase = checkOut === null ? 'at_work' : 'finished';
  return {
    phase: checkIn === null ? 'not_started' : startedPhase,
    checkIn,
    checkOut,
    workedMs: checkIn === null ? 0 : Math.max(0, (checkOut ?? now) - checkIn),
    record,
    isWaitingToSend: waitingActions.length > 0,
    isDayOff: attendance.date === today && !attendance.isWorkingDay,
  };
}

/** Succeeds once the action is stored. A check-in then asks for the location, and is sent with it. */
export function useRecordAttendance() {
  const { device } = useServices();
  const { queue } = useAccountServices();
  const { orgId, orgName } = useMembership();
  const subject = { orgId, subjectId: getSubjectId(orgId), label: orgName };
  return useMutation({
    mutationFn(type: 'check_in' | 'check_out') {
      if (type === 'check_out') return queue.enqueue({ ...subject, type, payload: null });
      return queue.enqueue(
        { ...subject, type, payload: { location: { status: 'unavailable' } } },
        async () => ({ location: await readLocation(device) }),
      );
    },
  });
}

export function useAttendanceHistory(month: string) {
  const { orgId } = useMembership();
  return useApiQuery([orgId, 'attendance', 'history', month], api =>
    api.GET('/orgs/{orgId}/attendance/history', { params: { path: { orgId }, query: { month } } }),
  );
}
