import {createEmptyWallet} from '../../../src/domain/wallet';
import {appSettingsChanged} from '../../../src/state/appSettingsSlice';
import {deleteAllData} from '../../../src/state/backup/deleteAllData';
import {readStoredWallet} from '../../../src/state/persistence/storedWallet';
import {buildPendingPhoto} from '../../domain/backup/backupBuilders';
import {buildReceipt, buildStore, buildWallet} from '../../support/builders';
import {
  flushPromises,
  injectFailure,
  launchState,
  launchStateWith,
} from '../persistence/launchState';

function launchWithData() {
  return launchStateWith(
    {
      receipts: [buildReceipt({photoRef: 'a.jpg'})],
      stores: [buildStore()],
      pendingPhotos: [buildPendingPhoto()],
      reminderSettings: {enabled: true, weekdays: [1, 5]},
      appSettings: {theme: 'dark', language: 'de'},
    },
    ['a.jpg', 'pending.jpg'],
  );
}

it("stores an empty wallet with the defaults of the device's region", async () => {
  const {dispatch, services} = await launchWithData();
  services.locale.getRegionCode.mockReturnValue('AT');

  expect(await dispatch(deleteAllData())).toBe(true);
  await flushPromises();

  expect(await readStoredWallet(services.storage)).toEqual(
    createEmptyWallet('AT'),
  );
});

it('deletes the photos, the snapshot and the temporary files', async () => {
  const {dispatch, services} = await launchWithData();
  const {photoFiles, snapshot} = services;
  await photoFiles.savePhoto('unreferenced.jpg');
  photoFiles.deleteTemporaryFiles.mockClear();

  await dispatch(deleteAllData());

  expect(await photoFiles.listPhotoRefs()).toEqual([]);
  expect(await snapshot.readSnapshot()).toBeNull();
  expect(photoFiles.deleteTemporaryFiles).toHaveBeenCalled();
});

it('cancels the scheduled reminders', async () => {
  const {dispatch, services} = await launchWithData();
  expect(services.notifications.triggers.size).toBe(2);

  await dispatch(deleteAllData());
  await flushPromises();

  expect(services.notifications.triggers.size).toBe(0);
});

it('brings nothing back after one more action and a restart', async () => {
  const {dispatch, services} = await launchWithData();
  await dispatch(deleteAllData());
  dispatch(appSettingsChanged({theme: 'light'}));
  await flushPromises();

  const {getState} = await launchState(services);

  expect(getState()).toMatchObject(
    buildWallet({appSettings: {theme: 'light'}}),
  );
});

it.each([
  ['storage', 'setItem'],
  ['snapshot', 'deleteSnapshot'],
  ['photoFiles', 'deleteTemporaryFiles'],
  ['photoFiles', 'listPhotoRefs'],
])('reports a failure of %s.%s', async (serviceName, methodName) => {
  const {dispatch, services} = await launchWithData();
  injectFailure(services[serviceName], methodName);

  expect(await dispatch(deleteAllData())).toBe(false);
});

it('keeps the photos while storage still holds their records', async () => {
  const {dispatch, services} = await launchWithData();
  injectFailure(services.storage, 'setItem');

  await dispatch(deleteAllData());

  expect(await services.photoFiles.listPhotoRefs()).toEqual([
    'a.jpg',
    'pending.jpg',
  ]);
});
