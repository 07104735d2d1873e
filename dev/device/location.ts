import type { LocationResult } from '../../src/device/types';

const FIX_TIMEOUT_MS = 10_000;

export function getLocation(): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude, isMocked: false }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true, timeout: FIX_TIMEOUT_MS },
    ),
  );
}
