import type { Device, LocationResult } from '../device/types';

/** The device's own timeout excludes the time that a permission prompt stays open. */
export const LOCATION_TIMEOUT_MS = 30_000;

/** Never rejects: a failure or a timeout resolves to the status `unavailable`. */
export function readLocation(device: Pick<Device, 'getLocation'>): Promise<LocationResult> {
  return new Promise(resolve => {
    const resolveUnavailable = (): void => resolve({ status: 'unavailable' });
    const timer = setTimeout(resolveUnavailable, LOCATION_TIMEOUT_MS);
    void device
      .getLocation()
      .then(resolve, resolveUnavailable)
      .finally(() => clearTimeout(timer));
  });
}
