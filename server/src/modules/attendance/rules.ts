import { DateTime } from 'luxon';
import type { CheckIn } from './schemas.ts';
import type { AttendanceFlag, AttendanceRow, Geofence } from './tables.ts';

const GRACE_PERIOD = { minutes: 15 };
const MINUTE_MS = 60_000;
const MAXIMUM_UNFLAGGED_DELAY_MS = 5 * MINUTE_MS;
const EARTH_RADIUS_M = 6_371_000;

type Coordinates = Pick<Geofence, 'lat' | 'lng'>;

/** Compares whole seconds: with `workStart` 08:00, 08:15:00.999 is on time and 08:15:01 is late. */
export function isLateCheckIn(checkIn: Date, workStart: string, timeZone: string): boolean {
  const localTime = DateTime.fromJSDate(checkIn, { zone: timeZone }).startOf('second');
  const startTime = DateTime.fromISO(`${localTime.toISODate()}T${workStart}`, { zone: timeZone });
  return localTime > startTime.plus(GRACE_PERIOD);
}

/** The great-circle distance, by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Without a geofence the position is recorded and never flagged. */
export function evaluateLocation(
  location: CheckIn['location'],
  geofence: Geofence | null,
): Pick<AttendanceRow, 'lat' | 'lng' | 'isInsideGeofence' | 'flags'> {
  if (location.status !== 'found') {
    const flags: AttendanceFlag[] = geofence ? [{ reason: `location_${location.status}` }] : [];
    return { lat: null, lng: null, isInsideGeofence: null, flags };
  }
  const { lat, lng } = location;
  if (!geofence) return { lat, lng, isInsideGeofence: null, flags: [] };
  if (location.isMocked)
    return { lat, lng, isInsideGeofence: null, flags: [{ reason: 'location_mocked' }] };

  const distanceM = Math.round(computeDistanceM(location, geofence));
  const isInsideGeofence = distanceM <= geofence.radiusM;
  return {
    lat,
    lng,
    isInsideGeofence,
    flags: isInsideGeofence ? [] : [{ reason: 'outside_geofence', distanceM }],
  };
}

export function listDelayFlags(
  reason: 'check_in_delayed' | 'check_out_delayed',
  elapsedMs: number,
): AttendanceFlag[] {
  if (elapsedMs <= MAXIMUM_UNFLAGGED_DELAY_MS) return [];
  return [{ reason, delayMinutes: Math.round(elapsedMs / MINUTE_MS) }];
}
