import {screen} from '@testing-library/react-native';

import {buildPlace, CURRENT_POSITION} from '../../fakes/fakeGeoServices';
import {enterText, pressButton} from '../../support/interactions';
import {
  deferNextCall,
  renderNewStoreForm,
  saveStoreForm,
  searchPlaces,
} from './storeFlows';

let services;

beforeEach(async () => {
  services = await renderNewStoreForm();
  await enterText('Name', 'Kiosk');
});

it('saves the exact position with the typed address while offline', async () => {
  services.network.isOnline.mockResolvedValue(false);
  await searchPlaces('Lindenweg 7');

  await pressButton('Use my current location');

  expect(await saveStoreForm(services)).toMatchObject({
    ...CURRENT_POSITION,
    address: 'Lindenweg 7',
    placeRef: null,
  });
});

it('keeps the position when an address is added', async () => {
  await pressButton('Use my current location');

  await enterText('Address (optional)', 'Am Markt 1');

  expect(await saveStoreForm(services)).toMatchObject({
    ...CURRENT_POSITION,
    address: 'Am Markt 1',
  });
});

it('offers the system settings when the permission is denied', async () => {
  services.location.requestPermission.mockResolvedValue(false);
  await pressButton('Use my current location');

  await pressButton('Open settings');

  expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
});

it('says when no position arrives', async () => {
  services.location.getPosition.mockRejectedValue(new Error('timeout'));

  await pressButton('Use my current location');

  expect(screen.getByText('Location not found')).toBeOnTheScreen();
});

it('ignores a position that arrives after Cancel', async () => {
  const resolvePosition = deferNextCall(services.location.getPosition);
  await pressButton('Use my current location');
  await pressButton('Cancel');

  await resolvePosition(CURRENT_POSITION);

  expect(await saveStoreForm(services)).toMatchObject({lat: null, lng: null});
});

it('ignores a position that arrives after a place was selected', async () => {
  const resolvePosition = deferNextCall(services.location.getPosition);
  await pressButton('Use my current location');
  await searchPlaces('corner');
  await pressButton(/^Corner Market,/);

  await resolvePosition(CURRENT_POSITION);

  expect(await saveStoreForm(services)).toMatchObject(
    buildPlace({name: 'Kiosk'}),
  );
});
