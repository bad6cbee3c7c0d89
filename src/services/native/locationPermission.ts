import Geolocation from '@react-native-community/geolocation';
import {NativeModules, PermissionsAndroid, Platform} from 'react-native';

type AuthorizationStatus = 'granted' | 'denied' | 'notDetermined';

/** Geolocation cannot read the status without prompting, so ios/Bonparat/LocationAuthorization.m does. */
function getIosStatus(): Promise<AuthorizationStatus> {
  return NativeModules.LocationAuthorization.getStatus();
}

async function showIosPrompt(): Promise<void> {
  // requestAuthorization calls back only when the status changes, so it can hang once the user has decided.
  if ((await getIosStatus()) === 'notDetermined') {
    await new Promise<void>(resolve =>
      Geolocation.requestAuthorization(resolve, () => resolve()),
    );
  }
}

async function showAndroidPrompt(): Promise<void> {
  await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
  ]);
}

export async function hasLocationPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // Precise access includes the coarse permission.
    return PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
    );
  }
  return (await getIosStatus()) === 'granted';
}

export async function requestLocationPermission(): Promise<boolean> {
  // With approximate access, Android would ask for precise access on every request.
  if (await hasLocationPermission()) {
    return true;
  }
  await (Platform.OS === 'android' ? showAndroidPrompt() : showIosPrompt());
  return hasLocationPermission();
}
