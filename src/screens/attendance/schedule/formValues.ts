import type { AttendanceSettings } from '../../../hooks/useAttendanceAdmin';

export interface ScheduleValues extends Omit<AttendanceSettings, 'geofence'> {
  hasGeofence: boolean;
  lat: string;
  lng: string;
  radiusM: string;
}

export const geofenceRanges = {
  lat: { minimum: -90, maximum: 90 },
  lng: { minimum: -180, maximum: 180 },
  radiusM: { minimum: 20, maximum: 50_000 },
};

const DEFAULT_RADIUS_M = 200;

/** Accepts a decimal comma, which the Lao and Vietnamese keypads type. Blank `text` is NaN. */
export function parseDecimal(text: string): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

export function convertToScheduleValues({
  geofence,
  ...settings
}: AttendanceSettings): ScheduleValues {
  return {
    ...settings,
    hasGeofence: geofence !== null,
    lat: String(geofence?.lat ?? ''),
    lng: String(geofence?.lng ?? ''),
    radiusM: String(geofence?.radiusM ?? DEFAULT_RADIUS_M),
  };
}

export function convertToSettings({
  hasGeofence,
  lat,
  lng,
  radiusM,
  ...settings
}: ScheduleValues): AttendanceSettings {
  const geofence = {
    lat: parseDecimal(lat),
    lng: parseDecimal(lng),
    radiusM: Math.round(parseDecimal(radiusM)),
  };
  return { ...settings, geofence: hasGeofence ? geofence : null };
}
