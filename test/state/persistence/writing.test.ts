import {appActivated, appDeactivated} from '../../../src/state/appActions';
import {appSettingsChanged} from '../../../src/state/appSettingsSlice';
import {writeRetryRequested} from '../../../src/state/persistence/storageStatusSlice';
import {
  parseStoredWallet,
  readStoredWallet,
} from '../../../src/state/persistence/storedWallet';
import {receiptDeleted, receiptSaved} from '../../../src/state/receiptsSlice';
import {buildReceipt} from '../../support/builders';
import {flushPromises, injectFailure, launchStateWith} from './launchState';

const stored = buildReceipt({photoRef: 'a.jpg'});
const added = buildReceipt();

async function launchWithReceipt() {
  const {dispatch, getState, services} = await launchStateWith(
    {receipts: [stored]},
    ['a.jpg'],
  );
  return {
    ...services,
    getState,
    async applyAction(action) {
      dispatch(action);
      await flushPromises();
    },
  };
}

async function readSnapshotWallet(snapshot) {
  return parseStoredWallet(await snapshot.readSnapshot());
}

it('stores a change without waiting for a timer', async () => {
  const {applyAction, storage} = await launchWithReceipt();

  await applyAction(receiptSaved(added));

  expect((await readStoredWallet(storage)).receipts).toEqual([stored, added]);
});

it('reports a failed write', async () => {
  const {applyAction, getState, storage} = await launchWithReceipt();
  injectFailure(storage, 'setItem');

  await applyAction(receiptSaved(added));

  expect(getState().storageStatus.hasUnsavedChanges).toBe(true);
});

it.each([writeRetryRequested(), appActivated(), appDeactivated()])(
  'repeats a failed write on $type',
  async action => {
    const {applyAction, storage} = await launchWithReceipt();
    const failure = injectFailure(storage, 'setItem');
    await applyAction(receiptSaved(added));
    failure.mockRestore();

    await applyAction(action);

    expect((await readStoredWallet(storage)).receipts).toEqual([stored, added]);
  },
);

it('keeps the photo of a deleted receipt if only an earlier write succeeds', async () => {
  const {applyAction, storage, photoFiles} = await launchWithReceipt();
  let finishEarlierWrite;
  injectFailure(storage, 'setItem').mockImplementationOnce(
    () => new Promise(resolve => (finishEarlierWrite = resolve)),
  );
  await applyAction(receiptSaved(added));
  await applyAction(receiptDeleted(stored.id));

  finishEarlierWrite();
  await flushPromises();

  expect(await photoFiles.listPhotoRefs()).toEqual(['a.jpg']);
});

describe('the snapshot', () => {
  it.each([receiptSaved(added), appSettingsChanged({theme: 'dark'})])(
    'equals the stored wallet after $type',
    async action => {
      const {applyAction, snapshot, storage} = await launchWithReceipt();

      await applyAction(action);

      expect(await readSnapshotWallet(snapshot)).toEqual(
        await readStoredWallet(storage),
      );
    },
  );

  it('is not rewritten for a change of brightness', async () => {
    const {applyAction, snapshot} = await launchWithReceipt();
    jest.spyOn(snapshot, 'writeSnapshot');

    await applyAction(appSettingsChanged({lastBrightness: 0.3}));

    expect(snapshot.writeSnapshot).not.toHaveBeenCalled();
  });

  it('stays as it is after a failed write', async () => {
    const {applyAction, snapshot, storage} = await launchWithReceipt();
    injectFailure(storage, 'setItem');

    await applyAction(receiptDeleted(stored.id));

    expect((await readSnapshotWallet(snapshot)).receipts).toEqual([stored]);
  });

  it('is deleted with the last record', async () => {
    const {applyAction, snapshot} = await launchWithReceipt();

    await applyAction(receiptDeleted(stored.id));

    expect(await snapshot.readSnapshot()).toBeNull();
  });

  it('does not mark a stored change as unsaved if it cannot be written', async () => {
    const {applyAction, getState, snapshot} = await launchWithReceipt();
    injectFailure(snapshot, 'writeSnapshot');

    await applyAction(receiptSaved(added));

    expect(getState().storageStatus.hasUnsavedChanges).toBe(false);
  });

  it('is brought up to date by the write after its own failure', async () => {
    const {applyAction, snapshot} = await launchWithReceipt();
    const failure = injectFailure(snapshot, 'writeSnapshot');
    await applyAction(receiptSaved(added));
    failure.mockRestore();

    await applyAction(appSettingsChanged({lastBrightness: 0.3}));

    expect((await readSnapshotWallet(snapshot)).receipts).toEqual([
      stored,
      added,
    ]);
  });
});
