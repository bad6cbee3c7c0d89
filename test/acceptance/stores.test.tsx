import {screen} from '@testing-library/react-native';

import {ROUTE_POINTS} from '../fakes/fakeGeoServices';
import {
  buildLocatedStore,
  navigateToStore,
  openStore,
  renderNewStoreForm,
} from '../screens/stores/storeFlows';
import {buildReceipt, buildStore} from '../support/builders';
import {enterText, pressButton, pressControl} from '../support/interactions';
import {openManualForm, openReceiptDetail} from '../support/receiptFlows';
import {renderApp, restartApp} from '../support/renderApp';

async function createRedStoreWithReceipt() {
  // Another red store keeps the form from preselecting red.
  const services = await renderNewStoreForm({
    stores: [buildStore({colorHex: '#D32F2F'})],
  });
  await enterText('Name', 'Corner Market');
  await pressControl('radio', 'Red');
  await pressButton('Save');
  await pressButton('Wallet');
  await openManualForm();
  await enterText('Amount', '3.25');
  await pressControl('radio', 'Corner Market');
  await pressButton('Save');
  return services;
}

it('shows the Wallet chip of a store created in red as red', async () => {
  const services = await createRedStoreWithReceipt();

  await restartApp(services);

  expect(screen.getByText('Corner Market')).toBeOnTheScreen();
  expect(
    screen.getByTestId('store-avatar', {includeHiddenElements: true}),
  ).toHaveStyle({backgroundColor: '#D32F2F'});
});

it('blocks deleting a store that has an open receipt', async () => {
  await createRedStoreWithReceipt();
  await pressButton('Stores');
  await openStore('Corner Market');

  await pressButton('Delete store');

  expect(screen.getByText(/It still has 1 open receipt\./)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
});

it('shows a route with its distance after a tap on Navigate', async () => {
  const store = buildLocatedStore();
  await renderApp({
    stores: [store],
    receipts: [buildReceipt({storeId: store.id})],
  });
  await openReceiptDetail();

  await navigateToStore();

  expect(screen.getByTestId('map')).toHaveProp('routePoints', ROUTE_POINTS);
  expect(screen.getByText('1.2 km')).toBeOnTheScreen();
});
