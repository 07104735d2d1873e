import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoError } from 'react-native-geolocation-service';
import type { LocationResult } from '../types';

type PermissionStatus = 'granted' | 'denied' | 'unavailable';

const FIX_TIMEOUT_MS = 10_000;
const MAXIMUM_FIX_AGE_MS = 30_000;
/** The library declares a PositionError enum in its types, but does not export it at run time. */
const PERMISSION_DENIED_CODE = 1;

/** Android 12 ignores a request for the fine permission alone, and lets the user grant only the coarse one. */
async function requestAndroidPermission(): Promise<PermissionStatus> {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const results = await PermissionsAndroid.requestMultiple([
    PERMISSIONS.ACCESS_FINE_LOCATION,
    PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(RESULTS.GRANTED) ? 'granted' : 'denied';
}

async function requestIosPermission(): Promise<PermissionStatus> {
  const result = await Geolocation.requestAuthorization('whenInUse');
  if (result === 'disabled') return 'unavailable';
  return result === 'granted' ? 'granted' : 'denied';
}

function getPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords, mocked }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lng: coords.longitude,
          isMocked: mocked === true,
        }),
      ({ code }: GeoError) =>
        resolve({ status: code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' }),
      {
        accuracy: { android: 'high', ios: 'nearestTenMeters' },
        timeout: FIX_TIMEOUT_MS,
        maximumAge: MAXIMUM_FIX_AGE_MS,
        // Android: use the enabled providers if the user declines to turn on improved accuracy.
        forceRequestLocation: true,
      },
    ),
  );
}

export async function getLocation(): Promise<LocationResult> {
  const status = await (Platform.OS === 'android'
    ? requestAndroidPermission()
    : requestIosPermission());
  return status === 'granted' ? getPosition() : { status };
}
