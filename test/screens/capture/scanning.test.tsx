import {screen} from '@testing-library/react-native';

import {buildReceipt, buildStore, NOW} from '../../support/builders';
import {enterText, pressButton, pressControl} from '../../support/interactions';
import {capturePhoto, emitFrames, scanCode} from '../../support/receiptFlows';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

const QR_READ = {format: 'qr', rawValue: 'BON-0042'};
const EAN8_READ = {format: 'ean8', rawValue: '12345670'};

async function renderScanner(wallet) {
  const services = await renderApp(wallet);
  await pressButton('Scan');
  return services;
}

it('takes the QR code after one EAN-8 frame and three QR frames', async () => {
  await renderScanner();

  await emitFrames([EAN8_READ], 1);
  await emitFrames([QR_READ], 3);

  expect(screen.getByText('BON-0042')).toBeOnTheScreen();
});

it('vibrates and navigates once, however many frames follow', async () => {
  const {haptics} = await renderScanner();

  await emitFrames([QR_READ], 50);

  expect(haptics.signalSuccess).toHaveBeenCalledTimes(1);
  expect(
    screen.getAllByText('New receipt', {includeHiddenElements: true}),
  ).toHaveLength(1);
});

it('lets the shopper choose between two codes in view', async () => {
  await renderScanner();

  await emitFrames([QR_READ, EAN8_READ]);
  await pressButton('1234 5670, EAN-8');

  expect(screen.getByRole('img', {name: 'EAN-8 code'})).toBeOnTheScreen();
});

it('offers a photo for a payload that is not text', async () => {
  await renderScanner();

  await emitFrames([{format: 'aztec', rawValue: null}]);

  expect(
    screen.getByRole('button', {name: 'Photograph receipt'}),
  ).toBeOnTheScreen();
});

it('gives a hint after some seconds without a result', async () => {
  await renderScanner();

  await advanceTime(7000);

  expect(screen.getByText(/Smooth the receipt/)).toBeOnTheScreen();
});

it('focuses the amount with the decimal keypad after a scan', async () => {
  await renderScanner();

  await emitFrames([QR_READ]);

  expect(screen.getByLabelText('Amount').props).toMatchObject({
    autoFocus: true,
    inputMode: 'decimal',
  });
});

it('asks before a scanned code is discarded', async () => {
  await renderScanner();
  await emitFrames([QR_READ]);

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('a code that is already in the wallet', () => {
  async function scanDuplicate() {
    const services = await renderApp({
      receipts: [
        buildReceipt({code: 'BON-0042', codeFormat: 'qr', redeemedAt: NOW}),
      ],
    });
    await scanCode('qr', 'BON-0042');
    return services;
  }

  it('is described by status, amount and date', async () => {
    await scanDuplicate();

    expect(
      screen.getByText(/redeemed receipt for €3\.25 from 08\.01\.2027/),
    ).toBeOnTheScreen();
  });

  it('opens on "Open existing"', async () => {
    await scanDuplicate();

    await pressButton('Open existing');

    expect(screen.getByText('Redeemed on')).toBeOnTheScreen();
  });

  it('is saved after "Save anyway" without a second warning', async () => {
    const services = await scanDuplicate();

    await pressButton('Save anyway');
    await enterText('Amount', '1');
    await pressButton('Save');

    expect(getStoredWallet(services).receipts).toHaveLength(2);
  });

  it('lets scanning continue after Cancel', async () => {
    await scanDuplicate();

    await pressButton('Cancel');
    await emitFrames([EAN8_READ]);

    expect(screen.getByText('1234 5670')).toBeOnTheScreen();
  });
});

describe('"Save and scan next"', () => {
  async function saveFirstReceipt() {
    await renderScanner({stores: [buildStore({name: 'REWE'})]});
    await emitFrames([QR_READ]);
    await enterText('Amount', '3.25');
    await pressControl('radio', 'REWE');
    await pressButton('Save and scan next');
  }

  it('ignores the saved code while it is still in the frame', async () => {
    await saveFirstReceipt();

    await emitFrames([QR_READ], 50);

    expect(screen.queryByText('Already in wallet')).toBeNull();
  });

  it('keeps the store', async () => {
    await saveFirstReceipt();

    await emitFrames([EAN8_READ]);

    expect(screen.getByRole('radio', {name: 'REWE'})).toBeChecked();
  });

  it('continues through a receipt that is entered manually', async () => {
    await saveFirstReceipt();

    await pressButton('Enter manually');
    await enterText('Amount', '1');
    await pressButton('Save and scan next');

    expect(screen.getByText('2 receipts saved · €4.25')).toBeOnTheScreen();
  });

  it('continues through a receipt that is photographed', async () => {
    await saveFirstReceipt();

    await pressButton('Photo');
    await capturePhoto();
    await pressButton('Save and scan next');

    expect(screen.getByText('2 receipts saved · €4.50')).toBeOnTheScreen();
  });

  it('shows the running count and sum', async () => {
    await saveFirstReceipt();

    await emitFrames([EAN8_READ]);
    await enterText('Amount', '2.33');
    await pressButton('Save and scan next');

    expect(screen.getByText('2 receipts saved · €5.58')).toBeOnTheScreen();
  });
});
