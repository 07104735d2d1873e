import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { getLocation } from '../../src/device/native/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
const POSITION = { coords: { latitude: 17.97, longitude: 102.61 } };
const FOUND = { status: 'found', lat: 17.97, lng: 102.61, isMocked: false };

function setAndroidPermissions(fineResult, coarseResult) {
  return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    [ACCESS_FINE_LOCATION]: fineResult,
    [ACCESS_COARSE_LOCATION]: coarseResult,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(POSITION));
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('requests both permissions, and not the iOS authorisation', async () => {
    const requestMultiple = setAndroidPermissions('granted', 'granted');

    expect(await getLocation()).toEqual(FOUND);
    expect(requestMultiple).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it('accepts an approximate location', async () => {
    setAndroidPermissions('denied', 'granted');

    expect(await getLocation()).toEqual(FOUND);
  });

  it.each(['denied', 'never_ask_again'])('reads no position after the result %s', async result => {
    setAndroidPermissions(result, result);

    expect(await getLocation()).toEqual({ status: 'denied' });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('reports a position from a mock provider', async () => {
    setAndroidPermissions('granted', 'granted');
    Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ ...POSITION, mocked: true }),
    );

    expect(await getLocation()).toMatchObject({ isMocked: true });
  });

  it.each([
    ['PERMISSION_DENIED', 'denied', 1],
    ['TIMEOUT', 'unavailable', 3],
    ['SETTINGS_NOT_SATISFIED', 'unavailable', 5],
  ])('maps the error %s to %s', async (_name, status, code) => {
    setAndroidPermissions('granted', 'granted');
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

    expect(await getLocation()).toEqual({ status });
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('asks for access only while the app is in use', async () => {
    Geolocation.requestAuthorization.mockResolvedValue('granted');

    expect(await getLocation()).toEqual(FOUND);
    expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  });

  it.each([
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'unavailable'],
  ])('maps the authorisation %s to %s', async (result, status) => {
    Geolocation.requestAuthorization.mockResolvedValue(result);

    expect(await getLocation()).toEqual({ status });
  });
});
