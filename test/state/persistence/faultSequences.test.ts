import fc from 'fast-check';

import {appDeactivated} from '../../../src/state/appActions';
import {appSettingsChanged} from '../../../src/state/appSettingsSlice';
import {createReduxStore} from '../../../src/state/createReduxStore';
import {createWalletLoader} from '../../../src/state/persistence/createWalletLoader';
import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {receiptDeleted, receiptSaved} from '../../../src/state/receiptsSlice';
import {redeemReceipt} from '../../../src/state/receiptThunks';
import {buildReceipt} from '../../support/builders';
import {createServicesWith, flushPromises} from './launchState';

const rejectCall = () => Promise.reject(new Error('I/O error'));

/** Each returns the methods that misbehave for the length of one step. */
const STORAGE_FAULTS = {
  none: () => ({}),
  failedRead: () => ({getItem: rejectCall}),
  emptyRead: () => ({getItem: async () => null}),
  corruptRead: ({values}) => ({
    getItem: async key => values.get(key).slice(0, -20),
  }),
  failedWrite: () => ({setItem: rejectCall}),
};

const SNAPSHOT_FAULTS = {
  none: {},
  failedRead: {readSnapshot: rejectCall},
  corruptRead: {readSnapshot: async () => '{'},
};

/** The actions that are possible while the wallet is open. */
const WALLET_ACTIONS = {
  add: ({dispatch}) => dispatch(receiptSaved(buildReceipt())),
  redeem: ({dispatch, getState}) =>
    dispatch(redeemReceipt(getState().receipts[0]?.id)),
  delete: ({dispatch, getState}, deletedIds) => {
    const receiptId = getState().receipts.at(-1)?.id;
    deletedIds.add(receiptId);
    dispatch(receiptDeleted(receiptId));
  },
  changeTheme: ({dispatch}) => dispatch(appSettingsChanged({theme: 'dark'})),
  deactivate: ({dispatch}) => dispatch(appDeactivated()),
};

const stepArbitrary = fc.record({
  isRestart: fc.boolean(),
  acceptsRestoreOffer: fc.boolean(),
  action: fc.constantFrom(...Object.keys(WALLET_ACTIONS)),
  storageFault: fc.constantFrom('none', ...Object.keys(STORAGE_FAULTS)),
  snapshotFault: fc.constantFrom('none', ...Object.keys(SNAPSHOT_FAULTS)),
});

/** Resolves with null if the user stays on the recovery screen. */
async function openWallet(services, loadWallet, acceptsRestoreOffer) {
  const result = await loadWallet();
  const wallet =
    result.wallet ?? (acceptsRestoreOffer && result.restoreOffer?.wallet);
  return wallet ? createReduxStore(services, wallet) : null;
}

/** Returns the ids of the receipts that left storage although the user had not deleted them. */
async function findLostReceiptIds(steps) {
  const services = createServicesWith({receipts: [buildReceipt()]});
  await services.snapshot.writeSnapshot(
    services.storage.values.get(STORAGE_KEY),
  );
  const storage = {...services.storage};
  const snapshot = {...services.snapshot};
  const getStoredIds = () =>
    JSON.parse(storage.values.get(STORAGE_KEY)).receipts.map(({id}) => id);
  const deletedIds = new Set();
  const lostIds = [];
  let loadWallet = createWalletLoader(services);
  let reduxStore = null;

  for (const step of steps) {
    const previousIds = getStoredIds();
    Object.assign(
      services.storage,
      storage,
      STORAGE_FAULTS[step.storageFault](storage),
    );
    Object.assign(
      services.snapshot,
      snapshot,
      SNAPSHOT_FAULTS[step.snapshotFault],
    );
    if (step.isRestart) {
      jest.clearAllTimers();
      loadWallet = createWalletLoader(services);
      reduxStore = null;
    }
    reduxStore ??= await openWallet(
      services,
      loadWallet,
      step.acceptsRestoreOffer,
    );
    if (reduxStore) {
      WALLET_ACTIONS[step.action](reduxStore, deletedIds);
    }
    jest.runOnlyPendingTimers();
    await flushPromises();

    const storedIds = getStoredIds();
    lostIds.push(
      ...previousIds.filter(
        id => !storedIds.includes(id) && !deletedIds.has(id),
      ),
    );
  }
  return lostIds;
}

it('never overwrites a stored receipt because of a fault', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 3, maxLength: 8}),
      async steps => {
        expect(await findLostReceiptIds(steps)).toEqual([]);
      },
    ),
    {numRuns: 1000, seed: 20270108},
  );
});
