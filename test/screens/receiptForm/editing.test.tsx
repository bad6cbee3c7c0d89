import {screen} from '@testing-library/react-native';

import {buildReceipt} from '../../support/builders';
import {
  enterText,
  getBalance,
  pressButton,
  pressControl,
} from '../../support/interactions';
import {
  chooseFromRowMenu,
  openReceiptDetail,
  scanCode,
} from '../../support/receiptFlows';
import {getStoredWallet, renderApp, restartApp} from '../../support/renderApp';

async function renderEditForm(receipt = buildReceipt()) {
  const services = await renderApp({receipts: [receipt]});
  await chooseFromRowMenu('Edit');
  return services;
}

it('changes only the edited field and updatedAt', async () => {
  const receipt = buildReceipt({
    issuedAt: '2026-05-03T12:10:33.000Z',
    itemCount: 0,
    code: '12 34',
    source: 'photo',
    photoRef: 'a.jpg',
  });
  const services = await renderEditForm(receipt);

  await enterText('Note', 'In the car');
  await pressButton('Save');

  expect(getStoredWallet(services).receipts).toEqual([
    {
      ...receipt,
      note: 'In the car',
      updatedAt: expect.stringContaining('2027-01-08'),
    },
  ]);
});

it('keeps a GS1 code with an inner separator through save, restart and edit', async () => {
  const services = await renderApp();
  await scanCode('code128', ']C110AB\u001d21CD');
  await enterText('Amount', '3.25');
  await pressButton('Save');

  await restartApp(services);
  await chooseFromRowMenu('Edit');
  await pressButton('Edit code');
  await enterText('Code', '10AB\u001d21CE');
  await pressButton('Save');

  expect(getStoredWallet(services).receipts).toMatchObject([
    {code: '10AB\u001d21CE', hasLeadingFnc1: true},
  ]);
});

it('removes the code together with its format', async () => {
  const services = await renderEditForm(
    buildReceipt({code: '9812345678', hasLeadingFnc1: true}),
  );

  await pressButton('Edit code');
  await enterText('Code', '');
  await pressButton('Save');

  expect(getStoredWallet(services).receipts).toMatchObject([
    {code: null, codeFormat: null, hasLeadingFnc1: false},
  ]);
});

it('says why an invalid stored code disables Save', async () => {
  await renderEditForm(
    buildReceipt({code: '4012345678902', codeFormat: 'ean13'}),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/check digit/);
});

it('reopens a redeemed receipt', async () => {
  const services = await renderApp({receipts: [buildReceipt()]});
  await openReceiptDetail();
  await pressButton('Mark redeemed');

  await pressButton('Edit');
  await pressControl('radio', 'Open');
  await pressButton('Save');

  expect(getStoredWallet(services).receipts).toMatchObject([
    {status: 'open', redeemedAt: null},
  ]);
});

describe('going back', () => {
  it('closes an unchanged form at once', async () => {
    await renderEditForm();

    await pressButton('Back');

    expect(getBalance()).toBeOnTheScreen();
  });

  it('keeps a changed form on "Keep editing"', async () => {
    await renderEditForm();
    await enterText('Amount', '9');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9');
  });

  it('drops the changes on Discard', async () => {
    await renderEditForm();
    await enterText('Amount', '9');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getBalance()).toHaveTextContent('€3.25');
  });
});
