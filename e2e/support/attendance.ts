import moment from 'moment';
import { getToday, getTomorrow } from './meetings';

/** Browser options for a phone that allows location access, inside the sample ministry's geofence. */
export const AT_OFFICE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 17.9707, longitude: 102.6186 },
};

export const LOCATION_DENIED = { permissions: [] };

/**
 * Returns an instant of today in the minute `time` (HH:mm) in Vientiane. It is 30 seconds into that
 * minute, because the server subtracts the time since the tap from its stopped clock.
 */
export function getOfficeTime(time) {
  return `${getToday()}T${time}:30+07:00`;
}

/** Makes tomorrow's weekday the only working day, and applies `otherSettings`. */
export async function makeTodayDayOff(adminApi, otherSettings = {}) {
  await adminApi.call('PUT', '/attendance/settings', {
    ...(await adminApi.call('GET', '/attendance/settings')),
    workingWeekdays: [moment(getTomorrow()).isoWeekday()],
    ...otherSettings,
  });
}
