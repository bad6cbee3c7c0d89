import {screen} from '@testing-library/react-native';

import {buildReceipt, buildStore} from '../../support/builders';
import {
  getBalance,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {chooseFromRowMenu} from '../../support/receiptFlows';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

const PHOTO = {name: 'Photo of the receipt'};

async function renderRedeemView(wallet) {
  const services = await renderApp(wallet);
  await pressButton(/^Redeem €/);
  return services;
}

async function redeemInEditForm() {
  await pressButton('Edit');
  await pressControl('radio', 'Redeemed');
  await pressButton('Save');
}

function getRedeemedAmounts(services) {
  return getStoredWallet(services)
    .receipts.filter(({status}) => status === 'redeemed')
    .map(({amountCents}) => amountCents);
}

describe('one receipt', () => {
  it('shows the amount, the branch and the date', async () => {
    const store = buildStore({
      name: 'REWE',
      address: 'Musterstraße 12, 50667 Köln',
    });
    await renderRedeemView({
      stores: [store],
      receipts: [buildReceipt({storeId: store.id})],
    });

    expect(screen.getByText('€3.25')).toBeOnTheScreen();
    expect(screen.getByText('REWE · Musterstraße 12')).toBeOnTheScreen();
    expect(screen.getByText('08.01.2027, 17:42')).toBeOnTheScreen();
  });

  it('shows the digits grouped and selectable', async () => {
    await renderRedeemView({receipts: [buildReceipt({code: '7044182905'})]});

    expect(screen.getByText('7044 1829 05')).toHaveProp('selectable', true);
  });

  it('says "No code stored" without a code or a photo', async () => {
    await renderRedeemView({receipts: [buildReceipt()]});

    expect(screen.getByText('No code stored')).toBeOnTheScreen();
  });

  it('shows the photo when there is no code', async () => {
    await renderRedeemView({receipts: [buildReceipt({photoRef: 'a.jpg'})]});

    expect(screen.getByRole('img', PHOTO)).toBeOnTheScreen();
  });

  it('has the photo one tap away when there is a code', async () => {
    await renderRedeemView({
      receipts: [buildReceipt({code: '70441829', photoRef: 'a.jpg'})],
    });

    await pressButton('Photo');

    expect(screen.getByRole('img', PHOTO)).toBeOnTheScreen();
  });

  it.each([
    ['ean13', '4012345678902', '4012 3456 7890 2'],
    ['itf', '1234567', '1234 567'],
    ['qr', '€'.repeat(1000), '€'.repeat(1000)],
    ['code128', 'A'.repeat(1000), 'A'.repeat(1000)],
  ])(
    'shows digits and photo for a stored %s that cannot be drawn',
    async (codeFormat, code, expectedText) => {
      await renderRedeemView({
        receipts: [buildReceipt({code, codeFormat, photoRef: 'a.jpg'})],
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(screen.getByRole('img', PHOTO)).toBeOnTheScreen();
    },
  );

  it('returns to the Wallet once it is redeemed in the edit form', async () => {
    await renderRedeemView({receipts: [buildReceipt()]});

    await redeemInEditForm();

    expect(getBalance()).toHaveTextContent('€0.00');
  });

  it('stays open in the wallet after Close', async () => {
    await renderRedeemView({receipts: [buildReceipt()]});

    await pressButton('Close');

    expect(getBalance()).toHaveTextContent('€3.25');
  });

  it('returns to the Wallet with Undo after "Mark as redeemed"', async () => {
    await renderRedeemView({receipts: [buildReceipt()]});

    await pressButton('Mark as redeemed');

    expect(getBalance()).toHaveTextContent('€0.00');
    expect(screen.getByRole('button', {name: 'Undo'})).toBeOnTheScreen();
  });
});

describe('the receipts of a store', () => {
  const receipts = [
    buildReceipt({amountCents: 200, issuedAt: '2027-01-02T10:00:00.000Z'}),
    buildReceipt({amountCents: 100, issuedAt: '2027-01-01T10:00:00.000Z'}),
    buildReceipt({amountCents: 300, issuedAt: '2027-01-03T10:00:00.000Z'}),
  ];

  it('start with the oldest', async () => {
    await renderRedeemView({receipts});

    expect(screen.getByText('Receipt 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('€1.00')).toBeOnTheScreen();
  });

  it('stay open where they are skipped', async () => {
    const services = await renderRedeemView({receipts});

    await pressButton('Mark as redeemed');
    await advanceTime(1000);
    await pressButton('Skip');
    await pressButton('Mark as redeemed');

    expect(getRedeemedAmounts(services)).toEqual([100, 300]);
  });

  it('are redeemed one at a time on a double tap', async () => {
    const services = await renderRedeemView({receipts});

    await pressButton('Mark as redeemed');
    await pressButton('Mark as redeemed');

    expect(getRedeemedAmounts(services)).toEqual([100]);
  });

  it('go back to the reopened receipt on Undo', async () => {
    const services = await renderRedeemView({receipts});
    await pressButton('Mark as redeemed');

    await pressButton('Undo');

    expect(screen.getByText('Receipt 1 of 3')).toBeOnTheScreen();
    expect(getRedeemedAmounts(services)).toEqual([]);
  });

  it('offer Undo for the last redeemed one after an early Close', async () => {
    const services = await renderRedeemView({receipts});
    await pressButton('Mark as redeemed');

    await pressButton('Close');
    await pressButton('Undo');

    expect(getRedeemedAmounts(services)).toEqual([]);
  });

  it('advance past one that is redeemed in the edit form', async () => {
    await renderRedeemView({receipts});

    await redeemInEditForm();

    expect(screen.getByText('Receipt 2 of 3')).toBeOnTheScreen();
  });

  it('are never covered by an earlier toast', async () => {
    await renderApp({receipts});
    await chooseFromRowMenu('Mark redeemed', '€1.00');

    await pressButton(/^Redeem €/);

    expect(screen.queryByText('€1.00 redeemed')).toBeNull();
  });
});
