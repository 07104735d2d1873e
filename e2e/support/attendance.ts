/** Browser options for a phone that allows location access, inside the sample ministry's geofence. */
export const AT_OFFICE = {
  permissions: ['geolocation'],
  geolocation: { latitude: 17.9707, longitude: 102.6186 },
};

/** Returns today's instant for the wall `time` (HH:mm) in Vientiane. */
export function getOfficeTime(time) {
  const date = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Vientiane' }).format();
  return `${date}T${time}:00+07:00`;
}
