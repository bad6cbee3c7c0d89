import {screen} from '@testing-library/react-native';

import {BackendError} from '../../../src/services/BackendError';
import {buildRecognitionResult} from '../../fakes/fakeRecognition';
import {buildReceipt, buildStore} from '../../support/builders';
import {enterText, pressButton} from '../../support/interactions';
import {
  capturePhoto,
  chooseFromRowMenu,
  openManualForm,
  photographReceipt,
} from '../../support/receiptFlows';
import {advanceTime, getStoredWallet, renderApp} from '../../support/renderApp';

async function photographWithResult(overrides, wallet) {
  const services = await renderApp(wallet);
  services.recognition.recognizePhoto.mockResolvedValue(
    buildRecognitionResult(overrides),
  );
  await photographReceipt();
  return services;
}

async function photographWithDelay(delayMs) {
  const services = await renderApp();
  services.recognition.recognizePhoto.mockImplementation(
    () =>
      new Promise(resolve =>
        setTimeout(resolve, delayMs, buildRecognitionResult()),
      ),
  );
  await photographReceipt();
  return services;
}

it('saves every recognized field without typing', async () => {
  const store = buildStore({name: 'Rewe City'});
  const code = {
    code: '9812345678',
    codeFormat: 'code128',
    hasLeadingFnc1: true,
  };
  const services = await photographWithResult(
    {storeName: 'REWE', itemCount: 5, ...code},
    {stores: [store]},
  );

  await pressButton('Save');

  expect(getStoredWallet(services).receipts).toMatchObject([
    {
      amountCents: 125,
      issuedAt: '2024-05-02T22:00:00.000Z',
      storeId: store.id,
      itemCount: 5,
      source: 'photo',
      ...code,
    },
  ]);
});

it('asks the shopper to check a result with low confidence', async () => {
  await photographWithResult({confidence: 0.3});

  expect(screen.getByText('Please check the details')).toBeOnTheScreen();
});

it('leaves the choice between several matching branches to the shopper', async () => {
  await photographWithResult(
    {storeName: 'REWE'},
    {stores: [buildStore({address: 'Ring 1'}), buildStore({address: 'Weg 2'})]},
  );

  expect(screen.getByText(/Which branch was it/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
});

it('offers an unknown name as a new store', async () => {
  await photographWithResult({storeName: 'Corner Market'});

  expect(
    screen.getByRole('button', {name: 'New store: Corner Market'}),
  ).toBeOnTheScreen();
});

it('warns when the recognized code is already in the wallet', async () => {
  await photographWithResult(
    {code: '70441829', codeFormat: 'code128'},
    {receipts: [buildReceipt({code: '70441829'})]},
  );

  expect(screen.getByText('Already in wallet')).toBeOnTheScreen();
});

it('does not call the backend while offline', async () => {
  const {network, recognition} = await renderApp();
  network.isOnline.mockResolvedValue(false);

  await photographReceipt();

  expect(recognition.recognizePhoto).not.toHaveBeenCalled();
});

it('opens an empty form with the photo attached after a failed call', async () => {
  const {recognition} = await renderApp();
  recognition.recognizePhoto.mockRejectedValue(
    new BackendError('badResponse', 'status 500'),
  );

  await photographReceipt();

  expect(screen.getByText("Couldn't read receipt")).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  expect(
    screen.getByRole('img', {name: 'Photo of the receipt'}),
  ).toBeOnTheScreen();
});

it('treats a result without any field as a failure', async () => {
  await photographWithResult({
    amountCents: null,
    issuedAt: null,
    confidence: 0,
  });

  expect(screen.getByText("Couldn't read receipt")).toBeOnTheScreen();
});

it('accepts a result that takes 19 seconds', async () => {
  await photographWithDelay(19_000);

  await advanceTime(19_000);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.25');
});

it('stops waiting after 20 seconds', async () => {
  await photographWithDelay(60_000);

  await advanceTime(20_000);

  expect(screen.getByText("Couldn't read receipt")).toBeOnTheScreen();
});

it('aborts the upload on Cancel', async () => {
  const {recognition} = await photographWithDelay(5000);

  await pressButton('Cancel');

  expect(recognition.recognizePhoto.mock.lastCall[1].aborted).toBe(true);
});

it('ignores a result that arrives after Cancel', async () => {
  await photographWithDelay(5000);

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

describe('a photo that is added inside the form', () => {
  async function addPhotoToDraft() {
    const services = await renderApp();
    await openManualForm();
    await enterText('Amount', '9.99');
    await pressButton('Add photo');
    await capturePhoto();
    return services;
  }

  it('is not uploaded unasked', async () => {
    const {recognition} = await addPhotoToDraft();

    expect(recognition.recognizePhoto).not.toHaveBeenCalled();
  });

  it('fills only the empty fields on request', async () => {
    const services = await addPhotoToDraft();
    services.recognition.recognizePhoto.mockResolvedValue(
      buildRecognitionResult({amountCents: 125, itemCount: 5}),
    );

    await pressButton('Photo options');
    await pressButton(/^Fill empty fields/);
    await pressButton('Save');

    expect(getStoredWallet(services).receipts).toMatchObject([
      {amountCents: 999, itemCount: 5},
    ]);
  });
});

it('never changes the date of a saved receipt', async () => {
  await renderApp({receipts: [buildReceipt({photoRef: 'a.jpg'})]});
  await chooseFromRowMenu('Edit');

  await pressButton('Photo options');
  await pressButton(/^Fill empty fields/);

  expect(screen.getByText('Please check the details')).toBeOnTheScreen();
  expect(screen.getByText('08.01.2027, 17:42')).toBeOnTheScreen();
});

describe('a retaken photo', () => {
  async function retakePhoto({recognition}, overrides) {
    recognition.recognizePhoto.mockResolvedValue(
      buildRecognitionResult(overrides),
    );
    await pressButton('Photo options');
    await pressButton('Replace photo');
    await capturePhoto();
  }

  it('replaces what was read from the first one', async () => {
    const services = await photographWithResult({
      amountCents: 125,
      code: '70441829',
      codeFormat: 'code128',
    });

    await retakePhoto(services, {
      amountCents: 740,
      issuedAt: '2026-05-16T21:17:00',
    });
    await pressButton('Save');

    expect(getStoredWallet(services).receipts).toMatchObject([
      {amountCents: 740, issuedAt: '2026-05-16T19:17:00.000Z', code: null},
    ]);
  });

  it('keeps what the shopper has typed', async () => {
    const services = await photographWithResult({amountCents: 125});
    await enterText('Amount', '9.99');

    await retakePhoto(services, {amountCents: 740});

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.99');
  });

  it('can be kept for later in place of the first one', async () => {
    const services = await photographWithResult({
      amountCents: null,
      issuedAt: null,
    });
    const [firstPhotoRef] = await services.photoFiles.listPhotoRefs();

    await retakePhoto(services, {amountCents: null, issuedAt: null});
    await pressButton('Recognize later');

    expect(await services.photoFiles.listPhotoRefs()).toEqual([
      expect.not.stringContaining(firstPhotoRef),
    ]);
  });
});
