import {MAX_BACKUP_BYTES} from '../../../src/domain/backup/backupFormat';
import {
  importBackup,
  previewImport,
} from '../../../src/state/backup/importThunks';
import {readStoredWallet} from '../../../src/state/persistence/storedWallet';
import {receiptSaved} from '../../../src/state/receiptsSlice';
import {buildBackupText} from '../../domain/backup/backupBuilders';
import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {buildReceipt, buildWallet} from '../../support/builders';
import {
  injectFailure,
  launchState,
  launchStateWith,
} from '../persistence/launchState';
import {importText, previewText} from './backupFlows';

const existing = buildReceipt({photoRef: 'a.jpg'});
const OTHER_JPEG_BASE64 = `${JPEG_BASE64}AAAA`;
/** Replaces the photo of `existing`, and adds a receipt with a photo. */
const BACKUP_TEXT = buildBackupText({
  receipts: [
    {...existing, updatedAt: '2027-02-01T00:00:00.000Z'},
    buildReceipt({photoRef: 'b.jpg'}),
  ],
  photos: {'a.jpg': OTHER_JPEG_BASE64, 'b.jpg': OTHER_JPEG_BASE64},
});

function launchWithReceipt() {
  return launchStateWith({receipts: [existing]}, ['a.jpg']);
}

async function expectUnchangedWallet({getState, services}) {
  expect(getState().receipts).toEqual([existing]);
  expect(await readStoredWallet(services.storage)).toEqual(
    buildWallet({receipts: [existing]}),
  );
  expect([...services.photoFiles.base64ByPhotoRef]).toEqual([
    ['a.jpg', JPEG_BASE64],
  ]);
}

it('changes nothing for a preview', async () => {
  const state = await launchWithReceipt();

  await previewText(state, BACKUP_TEXT);

  await expectUnchangedWallet(state);
});

it('stores all records in one write', async () => {
  const state = await launchWithReceipt();
  const setItem = jest.spyOn(state.services.storage, 'setItem');

  await importText(state, BACKUP_TEXT);

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(
    (await readStoredWallet(state.services.storage)).receipts,
  ).toHaveLength(2);
});

it('leaves exactly the photos that the receipts refer to', async () => {
  const state = await launchWithReceipt();

  await importText(state, BACKUP_TEXT);

  expect([...state.services.photoFiles.base64ByPhotoRef]).toEqual(
    state
      .getState()
      .receipts.map(({photoRef}) => [photoRef, OTHER_JPEG_BASE64]),
  );
});

it('changes nothing if the second photo cannot be written', async () => {
  const state = await launchWithReceipt();
  const {writePhotoBase64} = state.services.photoFiles;
  injectFailure(
    state.services.photoFiles,
    'writePhotoBase64',
  ).mockImplementationOnce(writePhotoBase64);

  await expect(importText(state, BACKUP_TEXT)).rejects.toMatchObject({
    code: 'photoWriteFailed',
  });

  await expectUnchangedWallet(state);
});

it('changes nothing if it is cancelled', async () => {
  const state = await launchWithReceipt();

  expect(await importText(state, BACKUP_TEXT, AbortSignal.abort())).toBeNull();

  await expectUnchangedWallet(state);
});

it('restarts with the previous wallet and photos if the records could not be stored', async () => {
  const state = await launchWithReceipt();
  const failure = injectFailure(state.services.storage, 'setItem');
  await importText(state, BACKUP_TEXT);
  failure.mockRestore();

  await expectUnchangedWallet(await launchState(state.services));
});

it('keeps a receipt that was added after the preview', async () => {
  const state = await launchWithReceipt();
  const preview = await previewText(state, BACKUP_TEXT);
  const added = buildReceipt();
  state.dispatch(receiptSaved(added));

  await state.dispatch(importBackup(preview, new AbortController().signal));

  expect(state.getState().receipts).toContainEqual(added);
});

it('refuses a file above the size limit without reading it', async () => {
  const {dispatch, services} = await launchWithReceipt();
  const readText = jest.fn();
  services.documents.pickDocument.mockResolvedValue({
    byteCount: MAX_BACKUP_BYTES + 1,
    readText,
  });

  await expect(dispatch(previewImport())).rejects.toMatchObject({
    code: 'fileTooLarge',
  });

  expect(readText).not.toHaveBeenCalled();
});

it('refuses receipts that exceed the storage limit together with the existing ones', async () => {
  const buildReceipts = () =>
    Array.from({length: 1500}, () => buildReceipt({note: 'x'.repeat(500)}));
  const state = await launchStateWith({receipts: buildReceipts()});

  await expect(
    previewText(state, buildBackupText({receipts: buildReceipts()})),
  ).rejects.toMatchObject({
    code: 'storageLimitExceeded',
  });
});

describe('a file with reminders on', () => {
  const text = buildBackupText({
    reminderSettings: {enabled: true, weekdays: [1, 5], time: '17:30'},
  });

  it('asks for permission and schedules them', async () => {
    const state = await launchStateWith({});
    const {notifications} = state.services;
    notifications.permission = 'notRequested';

    await importText(state, text);

    expect(notifications.permissionRequestCount).toBe(1);
    expect(notifications.triggers.size).toBe(2);
  });

  it('keeps the days and leaves reminders off if permission is denied', async () => {
    const state = await launchStateWith({});
    state.services.notifications.permission = 'denied';

    await importText(state, text);

    expect(state.getState().reminderSettings).toMatchObject({
      enabled: false,
      weekdays: [1, 5],
    });
  });

  it('asks nothing if the settings are not taken', async () => {
    const state = await launchWithReceipt();

    await importText(state, text);

    expect(state.services.notifications.permissionRequestCount).toBe(0);
  });
});
