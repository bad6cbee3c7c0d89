import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {BackendError} from '../../../src/services/BackendError';
import {buildRoute, CURRENT_POSITION} from '../../fakes/fakeGeoServices';
import {createFakeServices} from '../../fakes/fakeServices';
import {
  pressButton,
  pressControl,
  setAppActive,
} from '../../support/interactions';
import {
  buildLocatedStore,
  deferNextCall,
  renderMap,
  waitForRequests,
} from './storeFlows';

const STORE = buildLocatedStore({colorHex: '#00897B'});
const DESTINATION = {lat: STORE.lat, lng: STORE.lng};

let services;

beforeEach(() => {
  services = createFakeServices();
});

describe('route', () => {
  it('draws the pin in the color of the store, and the position', async () => {
    await renderMap(STORE, services);

    expect(screen.getByTestId('map').props).toMatchObject({
      destination: DESTINATION,
      pinColorHex: '#00897B',
      position: CURRENT_POSITION,
    });
  });

  it('shows the time and the OpenStreetMap credit', async () => {
    services.routes.getRoute.mockResolvedValue(
      buildRoute({durationSeconds: 3900}),
    );

    await renderMap(STORE, services);

    expect(screen.getByText('1 h 5 min')).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('requests one route for each selected travel mode', async () => {
    await renderMap(STORE, services);

    await pressControl('radio', 'Bike');
    await pressControl('radio', 'Car');

    expect(
      services.routes.getRoute.mock.calls.map(([request]) => request),
    ).toEqual(
      ['walking', 'cycling', 'driving'].map(mode => ({
        origin: CURRENT_POSITION,
        destination: DESTINATION,
        mode,
      })),
    );
  });

  it('ignores the late route of the previous travel mode', async () => {
    const resolveWalkingRoute = deferNextCall(services.routes.getRoute);
    await renderMap(STORE, services);
    await pressControl('radio', 'Car');

    await resolveWalkingRoute(buildRoute({distanceMeters: 800}));

    expect(screen.getByText('1.2 km')).toBeOnTheScreen();
  });

  it('aborts the request when the screen closes', async () => {
    deferNextCall(services.routes.getRoute);
    await renderMap(STORE, services);

    await pressButton('Back');

    const [, signal] = services.routes.getRoute.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });
});

describe('without a route', () => {
  it.each([
    ['notFound', 'No route found'],
    ['notConfigured', 'Routes aren’t available'],
    ['unreachable', 'Couldn’t load the route'],
    ['badResponse', 'Couldn’t load the route'],
  ])(
    'keeps the pin and the maps app after %s',
    async (reason, expectedTitle) => {
      services.routes.getRoute.mockRejectedValue(new BackendError(reason));

      await renderMap(STORE, services);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByTestId('map')).toHaveProp('destination', DESTINATION);
      expect(
        screen.getByRole('button', {name: 'Open in maps app'}),
      ).toBeEnabled();
    },
  );

  it('sends no request while offline', async () => {
    services.network.isOnline.mockResolvedValue(false);

    await renderMap(STORE, services);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(services.routes.getRoute).not.toHaveBeenCalled();
  });

  it('loads the route on Retry after the position was not found', async () => {
    services.location.getPosition.mockRejectedValueOnce(new Error('timeout'));
    await renderMap(STORE, services);

    await pressButton('Retry');
    await waitForRequests();

    expect(screen.getByText('1.2 km')).toBeOnTheScreen();
  });

  it('shows the pin with no start point when the permission is denied', async () => {
    services.location.requestPermission.mockResolvedValue(false);

    await renderMap(STORE, services);

    expect(screen.getByText('No start point')).toBeOnTheScreen();
    expect(screen.getByTestId('map').props).toMatchObject({
      destination: DESTINATION,
      position: null,
      routePoints: [],
    });
  });

  it('loads the route on return from granting the permission', async () => {
    services.location.requestPermission.mockResolvedValueOnce(false);
    await renderMap(STORE, services);

    services.location.hasPermission.mockResolvedValue(true);
    await setAppActive(services, true);
    await waitForRequests();

    expect(screen.getByText('1.2 km')).toBeOnTheScreen();
  });

  it('does not ask again on return while the permission is denied', async () => {
    services.location.requestPermission.mockResolvedValue(false);
    await renderMap(STORE, services);

    await setAppActive(services, true);

    expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('maps app', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=50.940790,6.960310&dirflg=w'],
    ['android', 'geo:50.940790,6.960310?q=50.940790,6.960310(Corner%20Market)'],
  ])('opens the URL for %s', async (platform, expectedUrl) => {
    await renderMap(STORE, services);
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

    await pressButton('Open in maps app');
    replacedPlatform.restore();

    expect(services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('says when no maps app opens', async () => {
    services.links.openUrl.mockRejectedValue(new Error('no activity'));
    await renderMap(STORE, services);

    await pressButton('Open in maps app');

    expect(screen.getByText(/No maps app could be opened/)).toBeOnTheScreen();
  });
});
