import fc from 'fast-check';

import {deleteAllData} from '../../../src/state/backup/deleteAllData';
import {readStoredWallet} from '../../../src/state/persistence/storedWallet';
import {selectPhotoRefs} from '../../../src/state/selectors';
import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {readFixture} from '../../fixtures/readFixture';
import {flushPromises, launchStateWith} from '../persistence/launchState';
import {exportText, importText} from './backupFlows';
import {walletArbitrary} from './walletArbitrary';

// The fixture sets every field, and has a GS1 code with U+001D.
const PARAMETERS = {
  numRuns: 100,
  seed: 20270108,
  examples: [[JSON.parse(readFixture('storedState.v1.json'))]],
};

async function launchWithDistinctPhotos(wallet) {
  const state = await launchStateWith(wallet);
  for (const photoRef of selectPhotoRefs(wallet)) {
    await state.services.photoFiles.writePhotoBase64(
      photoRef,
      JPEG_BASE64 + btoa(photoRef),
    );
  }
  return state;
}

/** Returns the stored wallet with each photo's data in place of its name, which an import changes. */
async function readContent({services: {storage, photoFiles}}) {
  const wallet = await readStoredWallet(storage);
  const resolvePhoto = ({photoRef, ...record}) => ({
    ...record,
    photo: photoRef && photoFiles.base64ByPhotoRef.get(photoRef),
  });
  return {
    ...wallet,
    receipts: wallet.receipts.map(resolvePhoto),
    pendingPhotos: wallet.pendingPhotos.map(resolvePhoto),
  };
}

async function runRoundTrip(state) {
  const {text} = await exportText(state);
  await state.dispatch(deleteAllData());
  await flushPromises();
  await importText(state, text);
  return text;
}

it('restores everything but the photos of redeemed receipts after export, delete all and import', async () => {
  await fc.assert(
    fc.asyncProperty(walletArbitrary, async wallet => {
      const state = await launchWithDistinctPhotos(wallet);
      const original = await readContent(state);

      await runRoundTrip(state);

      expect(await readContent(state)).toEqual({
        ...original,
        receipts: original.receipts.map(receipt =>
          receipt.status === 'open' ? receipt : {...receipt, photo: null},
        ),
      });
    }),
    PARAMETERS,
  );
});

it('changes no record and no file on a second import', async () => {
  await fc.assert(
    fc.asyncProperty(walletArbitrary, async wallet => {
      const state = await launchWithDistinctPhotos(wallet);
      const {storage, photoFiles} = state.services;
      const text = await runRoundTrip(state);
      const expectedWallet = await readStoredWallet(storage);
      const expectedPhotoRefs = await photoFiles.listPhotoRefs();

      await importText(state, text);

      expect(await readStoredWallet(storage)).toEqual(expectedWallet);
      expect(await photoFiles.listPhotoRefs()).toEqual(expectedPhotoRefs);
    }),
    PARAMETERS,
  );
});
