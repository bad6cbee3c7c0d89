import polyline from '@mapbox/polyline';
import {View} from 'react-native';

export const CURRENT_POSITION = {lat: 50.93764, lng: 6.96031};

export const ROUTE_POINTS = [
  CURRENT_POSITION,
  {lat: 50.93901, lng: 6.95712},
  {lat: 50.94079, lng: 6.96031},
];

/** A shop 350 m north of `CURRENT_POSITION`. */
export function buildPlace(overrides = {}) {
  return {
    name: 'Corner Market',
    address: 'Musterstraße 30, 50667 Köln',
    lat: 50.94079,
    lng: 6.96031,
    placeRef: 'node/30',
    ...overrides,
  };
}

export function buildRoute(overrides = {}) {
  return {
    distanceMeters: 1240,
    durationSeconds: 900,
    polyline: polyline.encode(ROUTE_POINTS.map(({lat, lng}) => [lat, lng])),
    ...overrides,
  };
}

/** Exposes its props on a host view. */
function FakeMapView(props) {
  return <View testID="map" {...props} />;
}

/** A phone that has not asked for the location permission yet, and whose user grants it. */
export function createFakeGeoServices() {
  let isGranted = false;
  return {
    location: {
      hasPermission: jest.fn(async () => isGranted),
      requestPermission: jest.fn(async () => {
        isGranted = true;
        return isGranted;
      }),
      getPosition: jest.fn(async () => CURRENT_POSITION),
    },
    maps: {MapView: FakeMapView},
    places: {searchPlaces: jest.fn(async () => [buildPlace()])},
    routes: {getRoute: jest.fn(async () => buildRoute())},
  };
}
