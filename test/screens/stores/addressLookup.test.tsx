import {screen} from '@testing-library/react-native';

import {BackendError} from '../../../src/services/BackendError';
import {buildPlace} from '../../fakes/fakeGeoServices';
import {createFakeServices} from '../../fakes/fakeServices';
import {buildStore} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {getStoredWallet} from '../../support/renderApp';
import {renderMap, waitForRequests} from './storeFlows';

const STORE = buildStore({name: 'Kiosk', address: 'musterstr 3'});

let services;

beforeEach(() => {
  services = createFakeServices();
});

it('routes to the best match and names it beside the typed address', async () => {
  await renderMap(STORE, services);

  expect(screen.getByText('musterstr 3')).toBeOnTheScreen();
  expect(
    screen.getByText(/Corner Market, Musterstraße 30, 50667 Köln$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1.2 km')).toBeOnTheScreen();
});

it('does not store an unconfirmed match', async () => {
  await renderMap(STORE, services);

  await pressButton('Back');

  expect(getStoredWallet(services).stores).toEqual([STORE]);
});

it('stores a confirmed match', async () => {
  await renderMap(STORE, services);

  await pressButton('Yes, save');
  await waitForRequests();

  expect(getStoredWallet(services).stores).toEqual([
    {...STORE, ...buildPlace({name: 'Kiosk'})},
  ]);
  expect(screen.queryByText('Is this the right place?')).toBeNull();
});

it('hands the typed address to the maps app, not the unconfirmed match', async () => {
  await renderMap(STORE, services);

  await pressButton('Open in maps app');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining('daddr=musterstr%203&'),
  );
});

it('shows the match with no start point when the permission is denied', async () => {
  services.location.requestPermission.mockResolvedValue(false);

  await renderMap(STORE, services);

  expect(screen.getByText('Is this the right place?')).toBeOnTheScreen();
  expect(screen.getByText('No start point')).toBeOnTheScreen();
});

it('says when the address has no match', async () => {
  services.places.searchPlaces.mockResolvedValue([]);

  await renderMap(STORE, services);

  expect(screen.getByText('Address not found')).toBeOnTheScreen();
});

it('offers the maps app when no server is configured', async () => {
  services.places.searchPlaces.mockRejectedValue(
    new BackendError('notConfigured'),
  );

  await renderMap(STORE, services);

  expect(screen.getByText('Search isn’t available')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open in maps app'})).toBeEnabled();
});

it('looks the address up on Retry after being offline', async () => {
  services.network.isOnline.mockResolvedValueOnce(false);
  await renderMap(STORE, services);

  await pressButton('Retry');
  await waitForRequests();

  expect(screen.getByText('1.2 km')).toBeOnTheScreen();
});

it('offers to add a location once the address is cleared', async () => {
  await renderMap(STORE, services);
  await pressButton('Change');

  await pressButton('Clear search');
  await pressButton('Save');

  expect(screen.getByText('No location yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add location'})).toBeEnabled();
});

it('returns to the list when the store is deleted from above the map', async () => {
  await renderMap(STORE, services);
  await pressButton('Change');

  await pressButton('Delete store');
  await pressButton('Delete');

  expect(screen.getByText('No stores yet')).toBeOnTheScreen();
});
