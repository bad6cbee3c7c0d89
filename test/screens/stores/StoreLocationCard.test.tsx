import {screen} from '@testing-library/react-native';

import {buildReceipt, buildStore} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {openReceiptDetail} from '../../support/receiptFlows';
import {renderApp} from '../../support/renderApp';
import {buildLocatedStore} from './storeFlows';

async function renderReceiptDetail(store) {
  const services = await renderApp({
    stores: [store],
    receipts: [buildReceipt({storeId: store.id})],
  });
  await openReceiptDetail();
  return services;
}

it('shows the pin on a mini map without asking for the permission', async () => {
  const store = buildLocatedStore();

  const services = await renderReceiptDetail(store);

  expect(screen.getByTestId('map', {includeHiddenElements: true})).toHaveProp(
    'destination',
    {lat: store.lat, lng: store.lng},
  );
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('opens the map from the mini map', async () => {
  await renderReceiptDetail(buildLocatedStore());

  await pressButton('Show map');

  expect(screen.getByText('Directions')).toBeOnTheScreen();
});

it('offers Navigate without a mini map for a store with only an address', async () => {
  await renderReceiptDetail(buildStore({address: 'Lindenweg 7'}));

  expect(screen.getByRole('button', {name: 'Navigate'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Show map'})).toBeNull();
});

it('offers Navigate once a missing location is added', async () => {
  await renderReceiptDetail(buildStore());

  await pressButton('Add location');
  await pressButton('Use my current location');
  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Navigate'})).toBeOnTheScreen();
});
