import { requireSuccess } from './client.ts';
import { createTestOrganisation } from './factories.ts';

export const GEOFENCE = { lat: 17.97, lng: 102.61, radiusM: 200 };
export const AT_OFFICE = { status: 'found', lat: 17.97, lng: 102.61, isMocked: false };

/** Stops the server's clock at a wall time in Vientiane (UTC+7), such as `2027-02-01T08:30`. */
export function setLocalTime(server, localTime) {
  server.clock.set(`${localTime}+07:00`);
}

/** Creates an organisation whose seven members are all active from `date` on. */
export function createOrganisationOn(server, date) {
  setLocalTime(server, `${date}T06:00`);
  return createTestOrganisation(server);
}

export function sendCheckIn(client, fields = {}, headers = {}) {
  return client.post(
    '/attendance/check-in',
    { elapsedMs: 0, location: AT_OFFICE, ...fields },
    headers,
  );
}

export function sendCheckOut(client, fields = {}) {
  return client.post('/attendance/check-out', { elapsedMs: 0, ...fields });
}

export function checkInAt(server, client, localTime, fields = {}) {
  setLocalTime(server, localTime);
  return requireSuccess(sendCheckIn(client, fields));
}

export async function changeSettings(admin, changes) {
  const settings = await requireSuccess(admin.get('/attendance/settings'));
  return admin.put('/attendance/settings', { ...settings, ...changes });
}

export function getHistory(client, month) {
  return requireSuccess(client.get(`/attendance/history?month=${month}`));
}
