import Geolocation from '@react-native-community/geolocation';
import {NativeModules, PermissionsAndroid, Platform} from 'react-native';

import {locationService} from '../../../src/services/native/locationService';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const COARSE_PERMISSION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_PERMISSION = 'android.permission.ACCESS_FINE_LOCATION';

function reportPosition(onSuccess) {
  onSuccess({coords: {latitude: 48.2, longitude: 16.37}});
}

function reportTimeout(onSuccess, onError) {
  onError({code: 3, message: 'Location request timed out'});
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockReset();
  Geolocation.requestAuthorization.mockReset();
});

it('turns off implicit prompts and background access', () => {
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });
});

describe('getPosition', () => {
  it('limits the age of a position and the wait for it', async () => {
    Geolocation.getCurrentPosition.mockImplementation(reportPosition);

    await locationService.getPosition();

    const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    expect(options).toEqual({
      enableHighAccuracy: true,
      maximumAge: 30000,
      timeout: 15000,
    });
  });

  it('retries with low accuracy', async () => {
    Geolocation.getCurrentPosition.mockImplementation(
      (onSuccess, onError, options) =>
        options.enableHighAccuracy
          ? reportTimeout(onSuccess, onError)
          : reportPosition(onSuccess),
    );

    expect(await locationService.getPosition()).toEqual({
      lat: 48.2,
      lng: 16.37,
    });
  });

  it('rejects if both attempts fail', async () => {
    Geolocation.getCurrentPosition.mockImplementation(reportTimeout);

    await expect(locationService.getPosition()).rejects.toThrow('timed out');
  });
});

describe('on iOS', () => {
  const getStatus = jest.fn();

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    NativeModules.LocationAuthorization = {getStatus};
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['notDetermined', false],
  ])('reads the status %s without prompting', async (status, expected) => {
    getStatus.mockResolvedValue(status);

    expect(await locationService.hasPermission()).toBe(expected);
    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])(
    'resolves after the prompt is answered with %s',
    async (status, isGranted) => {
      getStatus.mockResolvedValue('notDetermined');
      Geolocation.requestAuthorization.mockImplementation(
        (onSuccess, onError) => {
          getStatus.mockResolvedValue(status);
          return isGranted ? onSuccess() : onError({code: 1});
        },
      );

      expect(await locationService.requestPermission()).toBe(isGranted);
    },
  );

  it('does not wait for a callback once the user has decided', async () => {
    getStatus.mockResolvedValue('denied');

    expect(await locationService.requestPermission()).toBe(false);
  });
});

describe('on Android', () => {
  const check = jest.spyOn(PermissionsAndroid, 'check');
  const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    check.mockResolvedValue(false);
    requestMultiple.mockClear().mockResolvedValue({});
  });

  it('reads the permission without prompting', async () => {
    expect(await locationService.hasPermission()).toBe(false);
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('requests approximate and precise access together', async () => {
    await locationService.requestPermission();

    expect(requestMultiple).toHaveBeenCalledWith([
      COARSE_PERMISSION,
      FINE_PERMISSION,
    ]);
  });

  it('accepts approximate access without asking for more', async () => {
    check.mockImplementation(async name => name === COARSE_PERMISSION);

    expect(await locationService.requestPermission()).toBe(true);
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});
