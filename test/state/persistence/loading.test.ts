import {createWalletLoader} from '../../../src/state/persistence/createWalletLoader';
import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {createFakeServices} from '../../fakes/fakeServices';
import {
  buildReceipt,
  buildWallet,
  NOW,
  serializeWallet,
} from '../../support/builders';
import {
  createServicesWith,
  injectFailure,
  launchStateWith,
} from './launchState';

const receipts = [buildReceipt({photoRef: 'a.jpg'})];
const NEWER_STATE = JSON.stringify({_persist: {version: 2}});

function loadWallet(services) {
  return createWalletLoader(services)();
}

/** Returns a phone whose database was lost after the app had run. */
async function createServicesWithLostStorage() {
  const {services} = await launchStateWith({receipts}, ['a.jpg']);
  services.storage.values.clear();
  return services;
}

it('loads an empty wallet on a fresh install', async () => {
  expect(await loadWallet(createFakeServices())).toEqual({
    status: 'loaded',
    wallet: buildWallet(),
  });
});

it('gives a setting that the stored state lacks its default', async () => {
  const services = createServicesWith({
    appSettings: {theme: undefined, country: 'AT'},
  });

  const {wallet} = await loadWallet(services);

  expect(wallet.appSettings).toMatchObject({theme: 'system', country: 'AT'});
});

it.each([
  ['truncated JSON', serializeWallet({receipts}).slice(0, 80), 'corrupt'],
  ['an invalid record', serializeWallet({receipts: [{id: 'a'}]}), 'corrupt'],
  ['a newer version', NEWER_STATE, 'newerVersion'],
])('names the fault for %s', async (_content, text, storageFault) => {
  const services = createFakeServices();
  services.storage.values.set(STORAGE_KEY, text);

  expect(await loadWallet(services)).toMatchObject({
    status: 'failed',
    storageFault,
  });
});

it('treats null as an error on each retry after a failed read', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValueOnce(new Error('I/O error'));
  const loadAgain = createWalletLoader(services);

  const results = [await loadAgain(), await loadAgain(), await loadAgain()];

  expect(results).toMatchObject(Array(3).fill({storageFault: 'unreadable'}));
});

describe('when storage comes back empty', () => {
  it('offers the snapshot with its date', async () => {
    const services = await createServicesWithLostStorage();

    expect(await loadWallet(services)).toMatchObject({
      storageFault: 'missing',
      restoreOffer: {
        source: 'snapshot',
        savedAt: NOW,
        wallet: buildWallet({receipts}),
      },
    });
  });

  it('offers a photo that an out-of-date snapshot lacks as a pending photo', async () => {
    const services = await createServicesWithLostStorage();
    await services.photoFiles.savePhoto('later.jpg');

    const {restoreOffer} = await loadWallet(services);

    expect(restoreOffer.wallet.pendingPhotos).toMatchObject([
      {photoRef: 'later.jpg'},
    ]);
  });

  it.each([
    ['missing', snapshot => snapshot.deleteSnapshot()],
    ['corrupt', snapshot => snapshot.writeSnapshot('{')],
  ])(
    'offers the photos if the snapshot is %s',
    async (snapshotFault, causeFault) => {
      const services = await createServicesWithLostStorage();
      await causeFault(services.snapshot);

      expect(await loadWallet(services)).toMatchObject({
        snapshotFault,
        restoreOffer: {
          source: 'photos',
          wallet: {pendingPhotos: [{photoRef: 'a.jpg'}]},
        },
      });
    },
  );

  it.each([
    ['unreadable', snapshot => injectFailure(snapshot, 'readSnapshot')],
    ['newerVersion', snapshot => snapshot.writeSnapshot(NEWER_STATE)],
  ])(
    'offers nothing that would overwrite a snapshot with the fault %s',
    async (snapshotFault, causeFault) => {
      const services = await createServicesWithLostStorage();
      await causeFault(services.snapshot);

      expect(await loadWallet(services)).toMatchObject({
        snapshotFault,
        restoreOffer: null,
      });
    },
  );

  it('offers nothing while it cannot tell which photos a restore would delete', async () => {
    const services = await createServicesWithLostStorage();
    injectFailure(services.photoFiles, 'listPhotoRefs');

    expect(await loadWallet(services)).toMatchObject({
      snapshotFault: 'unreadable',
      restoreOffer: null,
    });
  });
});
