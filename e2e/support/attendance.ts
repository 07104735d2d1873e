/** Browser options for a phone that allows location access, inside the sample ministry's geofence. */
export const AT_OFFICE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 17.9707, longitude: 102.6186 },
};

/**
 * Returns an instant of today in the minute `time` (HH:mm) in Vientiane. It is 30 seconds into that
 * minute, because the server subtracts the time since the tap from its stopped clock.
 */
export function getOfficeTime(time) {
  const date = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Vientiane' }).format();
  return `${date}T${time}:30+07:00`;
}
