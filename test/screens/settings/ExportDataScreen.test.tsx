import {act, screen} from '@testing-library/react-native';

import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {
  createServicesWith,
  injectFailure,
} from '../../state/persistence/launchState';
import {buildReceipt, NOW} from '../../support/builders';
import {pressButton} from '../../support/interactions';
import {getRow, renderSettings} from './settingsFlows';

async function openExport(photoRefs = ['open.jpg', 'redeemed.jpg']) {
  const receipts = [
    buildReceipt({photoRef: 'open.jpg'}),
    buildReceipt({photoRef: 'redeemed.jpg', redeemedAt: NOW}),
  ];
  const services = await renderSettings(
    undefined,
    createServicesWith({receipts}, photoRefs),
  );
  await pressButton('Export data');
  return services;
}

it('says which photos are included', async () => {
  await openExport();

  expect(getRow('Photos')).toHaveTextContent('Photos1');
  expect(
    screen.getByText(/Photos of redeemed receipts are left out/),
  ).toBeOnTheScreen();
});

it('confirms what the saved file holds', async () => {
  await openExport();

  await pressButton('Save file');

  expect(
    screen.getByText('It holds 2 receipts and 1 photo.'),
  ).toBeOnTheScreen();
});

it('warns about a photo that is not on the phone', async () => {
  await openExport([]);

  await pressButton('Save file');

  expect(screen.getByText(/^1 photo is left out/)).toBeOnTheScreen();
});

it('claims no success if the save dialog is cancelled', async () => {
  const {documents} = await openExport();
  documents.saveJsonDocument.mockResolvedValue(false);

  await pressButton('Save file');

  expect(screen.getByText('Your wallet in one file')).toBeOnTheScreen();
});

it('reports a failure and allows another try', async () => {
  const {documents} = await openExport();
  injectFailure(documents, 'saveJsonDocument');

  await pressButton('Save file');

  expect(screen.getByText('The file couldn’t be saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save file'})).toBeEnabled();
});

it.each(['Cancel', 'Back'])(
  'opens no save dialog after %s',
  async buttonName => {
    const {documents, photoFiles} = await openExport();
    let finishRead;
    photoFiles.readPhotoBase64 = () =>
      new Promise(resolve => (finishRead = resolve));
    await pressButton('Save file');

    await pressButton(buttonName);
    await act(async () => finishRead(JPEG_BASE64));

    expect(documents.saveJsonDocument).not.toHaveBeenCalled();
  },
);
