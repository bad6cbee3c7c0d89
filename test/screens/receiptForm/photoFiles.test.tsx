import {screen} from '@testing-library/react-native';

import {createFakeServices} from '../../fakes/fakeServices';
import {buildReceipt, NOW} from '../../support/builders';
import {getBalance, pressButton} from '../../support/interactions';
import {
  capturePhoto,
  chooseFromRowMenu,
  photographReceipt,
} from '../../support/receiptFlows';
import {getStoredWallet, renderApp, restartApp} from '../../support/renderApp';

const WALLET_WITH_PHOTO = {receipts: [buildReceipt({photoRef: 'stored.jpg'})]};
const WALLET_WITH_PENDING_PHOTO = {
  pendingPhotos: [{id: 'pending', photoRef: 'stored.jpg', createdAt: NOW}],
};

async function renderWithStoredPhoto(wallet) {
  const services = createFakeServices();
  await services.photoFiles.savePhoto('stored.jpg');
  return renderApp(wallet, services);
}

async function replacePhoto() {
  await chooseFromRowMenu('Edit');
  await pressButton('Photo options');
  await pressButton('Replace photo');
  await capturePhoto();
}

it('keeps the photo of a saved receipt', async () => {
  const services = await renderApp();
  await photographReceipt();

  await pressButton('Save');

  expect(await services.photoFiles.listPhotoRefs()).toEqual([
    getStoredWallet(services).receipts[0].photoRef,
  ]);
});

it('keeps a new photo as a pending one when the app is killed on the form', async () => {
  const services = await renderApp();
  await photographReceipt();

  await restartApp(services);

  expect(await services.photoFiles.listPhotoRefs()).toEqual([
    getStoredWallet(services).pendingPhotos[0].photoRef,
  ]);
});

it('deletes the photo of a discarded form', async () => {
  const {photoFiles} = await renderApp();
  await photographReceipt();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await photoFiles.listPhotoRefs()).toEqual([]);
});

it('keeps only the new photo after a replacement is saved', async () => {
  const {photoFiles} = await renderWithStoredPhoto(WALLET_WITH_PHOTO);
  await replacePhoto();

  await pressButton('Save');

  expect(await photoFiles.listPhotoRefs()).toEqual([
    expect.not.stringContaining('stored'),
  ]);
});

it('keeps only the old photo after a replacement is discarded', async () => {
  const {photoFiles} = await renderWithStoredPhoto(WALLET_WITH_PHOTO);
  await replacePhoto();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await photoFiles.listPhotoRefs()).toEqual(['stored.jpg']);
});

it('keeps the old photo while the replacement could not be written', async () => {
  const {photoFiles, storage} = await renderWithStoredPhoto(WALLET_WITH_PHOTO);
  await replacePhoto();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Save');

  expect(await photoFiles.listPhotoRefs()).toContain('stored.jpg');
});

it('deletes a photo that is removed in the form', async () => {
  const {photoFiles} = await renderWithStoredPhoto(WALLET_WITH_PHOTO);
  await chooseFromRowMenu('Edit');

  await pressButton('Photo options');
  await pressButton('Remove photo');
  await pressButton('Save');

  expect(await photoFiles.listPhotoRefs()).toEqual([]);
});

it('deletes the photo together with its receipt', async () => {
  const {photoFiles} = await renderWithStoredPhoto(WALLET_WITH_PHOTO);

  await chooseFromRowMenu('Delete');
  await pressButton('Delete');

  expect(await photoFiles.listPhotoRefs()).toEqual([]);
});

it('deletes at launch only the photo that a crash left behind', async () => {
  const services = await renderWithStoredPhoto(WALLET_WITH_PHOTO);
  await services.photoFiles.savePhoto('orphan.jpg');

  await restartApp(services);

  expect(await services.photoFiles.listPhotoRefs()).toEqual(['stored.jpg']);
});

describe('"Recognize later"', () => {
  async function keepPhotoForLater() {
    const services = await renderApp();
    services.network.isOnline.mockResolvedValue(false);
    await photographReceipt();
    await pressButton('Recognize later');
    return services;
  }

  it('lists the photo outside the balance', async () => {
    await keepPhotoForLater();

    expect(
      screen.getByRole('button', {name: /^Recognize photo/}),
    ).toBeOnTheScreen();
    expect(getBalance()).toHaveTextContent('€0.00');
  });

  it('keeps the file through a restart', async () => {
    const services = await keepPhotoForLater();

    await restartApp(services);

    expect(await services.photoFiles.listPhotoRefs()).toHaveLength(1);
  });

  it('turns the pending photo into a receipt', async () => {
    const services = await renderWithStoredPhoto(WALLET_WITH_PENDING_PHOTO);

    await pressButton(/^Recognize photo/);
    await pressButton('Save');

    expect(getStoredWallet(services)).toMatchObject({
      pendingPhotos: [],
      receipts: [{amountCents: 125, photoRef: 'stored.jpg'}],
    });
  });

  it('keeps the pending photo when its form is discarded', async () => {
    const {photoFiles} = await renderWithStoredPhoto(WALLET_WITH_PENDING_PHOTO);
    await pressButton(/^Recognize photo/);

    await pressButton('Back');
    await pressButton('Discard');

    expect(await photoFiles.listPhotoRefs()).toEqual(['stored.jpg']);
  });

  it('lists a photo once when it is postponed again', async () => {
    const services = await keepPhotoForLater();

    await pressButton(/^Recognize photo/);
    await pressButton('Recognize later');

    expect(getStoredWallet(services).pendingPhotos).toHaveLength(1);
  });

  it('deletes the file together with the pending photo', async () => {
    const {photoFiles} = await renderWithStoredPhoto(WALLET_WITH_PENDING_PHOTO);

    await pressButton(/^Delete photo/);
    await pressButton('Delete');

    expect(await photoFiles.listPhotoRefs()).toEqual([]);
  });
});
