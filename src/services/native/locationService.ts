import type {Coordinates} from '@bonparat/contract';
import Geolocation from '@react-native-community/geolocation';

import type {LocationService} from '../LocationService';
import {
  hasLocationPermission,
  requestLocationPermission,
} from './locationPermission';

const MAXIMUM_AGE_MS = 30_000;
const TIMEOUT_MS = 15_000;

Geolocation.setRNConfiguration({
  // Otherwise getCurrentPosition prompts, on Android also after approximate access was granted.
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

function requestPosition(enableHighAccuracy: boolean): Promise<Coordinates> {
  return new Promise((resolve, reject) =>
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      ({code, message}) =>
        reject(
          new Error(`getCurrentPosition failed with code ${code}: ${message}`),
        ),
      {enableHighAccuracy, maximumAge: MAXIMUM_AGE_MS, timeout: TIMEOUT_MS},
    ),
  );
}

export const locationService: LocationService = {
  hasPermission: hasLocationPermission,
  requestPermission: requestLocationPermission,

  getPosition(): Promise<Coordinates> {
    // On Android high accuracy means GPS, which fails indoors and with approximate access.
    return requestPosition(true).catch(() => requestPosition(false));
  },
};
