import {screen} from '@testing-library/react-native';

import {buildReceipt, buildStore, NOW} from '../../support/builders';
import {enterText, pressButton} from '../../support/interactions';
import {advanceTime, getStoredWallet} from '../../support/renderApp';
import {buildLocatedStore, openStore, renderStoresTab} from './storeFlows';

describe('list', () => {
  it('shows the empty state without stores', async () => {
    await renderStoresTab();

    expect(screen.getByText('No stores yet')).toBeOnTheScreen();
  });

  it('shows the address, count and sum of the open receipts', async () => {
    const store = buildLocatedStore();
    await renderStoresTab({
      stores: [store],
      receipts: [
        buildReceipt({storeId: store.id, amountCents: 100}),
        buildReceipt({storeId: store.id, amountCents: 250}),
        buildReceipt({storeId: store.id, redeemedAt: NOW}),
        buildReceipt({storeId: null}),
      ],
    });

    expect(
      screen.getByRole('button', {
        name: 'Corner Market, Musterstraße 30, 50667 Köln, 2 open receipts, €3.50',
      }),
    ).toBeOnTheScreen();
  });

  it('shows an edited name after Save', async () => {
    await renderStoresTab({stores: [buildStore({name: 'REWE'})]});
    await openStore('REWE');

    await enterText('Name', 'Nah & Frisch');
    await pressButton('Save');

    expect(screen.getByText('Nah & Frisch')).toBeOnTheScreen();
    expect(screen.queryByText('REWE')).toBeNull();
  });
});

describe('deletion', () => {
  async function askToDelete({name = 'REWE', redeemedCount = 0} = {}) {
    const store = buildStore({name});
    const services = await renderStoresTab({
      stores: [store],
      receipts: Array.from({length: redeemedCount}, () =>
        buildReceipt({storeId: store.id, amountCents: 325, redeemedAt: NOW}),
      ),
    });
    await pressButton(/, No location,/);
    await pressButton('Delete store');
    return services;
  }

  it('names the number of redeemed receipts', async () => {
    await askToDelete({redeemedCount: 2});

    expect(screen.getByText(/Its 2 redeemed receipts stay/)).toBeOnTheScreen();
  });

  it('shows a name with template syntax as typed', async () => {
    await askToDelete({name: '{{count}} & $t(common.save)'});

    expect(
      screen.getByText('{{count}} & $t(common.save) will be deleted for good.'),
    ).toBeOnTheScreen();
  });

  it('keeps redeemed receipts without a store', async () => {
    const services = await askToDelete({redeemedCount: 1});

    await pressButton('Delete');
    await advanceTime();

    expect(getStoredWallet(services)).toMatchObject({
      stores: [],
      receipts: [{storeId: null, amountCents: 325}],
    });
  });

  it('keeps the store after Cancel', async () => {
    const services = await askToDelete();

    await pressButton('Cancel');

    expect(getStoredWallet(services).stores).toHaveLength(1);
  });

  it('returns to the list without asking about unsaved edits', async () => {
    await renderStoresTab({stores: [buildStore({name: 'REWE'})]});
    await openStore('REWE');
    await enterText('Name', 'Kiosk');

    await pressButton('Delete store');
    await pressButton('Delete');

    expect(screen.getByText('No stores yet')).toBeOnTheScreen();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });
});
