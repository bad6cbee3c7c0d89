import {screen} from '@testing-library/react-native';

import {STORAGE_KEY} from '../../../src/state/persistence/storedWallet';
import {
  createServicesWith,
  injectFailure,
} from '../../state/persistence/launchState';
import {
  buildReceipt,
  buildWallet,
  serializeWallet,
} from '../../support/builders';
import {
  getBalance,
  pressButton,
  setAppActive,
} from '../../support/interactions';
import {
  advanceTime,
  getStoredWallet,
  renderApp,
  restartApp,
} from '../../support/renderApp';

const TITLE = 'Your receipts couldn’t be loaded';
const receipts = [buildReceipt({photoRef: 'a.jpg'})];

function serializeWithFields(fields) {
  return JSON.stringify({
    ...JSON.parse(serializeWallet({receipts})),
    ...fields,
  });
}

const TRUNCATED_STATE = serializeWallet({receipts}).slice(0, 80);
const NEWER_STATE = serializeWithFields({_persist: {version: 2}});
const SNAPSHOT = serializeWithFields({savedAt: '2027-01-02T09:30:00.000Z'});

const STORAGE_FAULTS = {
  'a failed read': storage => injectFailure(storage, 'getItem'),
  'truncated JSON': storage => storage.values.set(STORAGE_KEY, TRUNCATED_STATE),
  'a version that cannot be migrated': storage =>
    storage.values.set(
      STORAGE_KEY,
      serializeWithFields({_persist: {version: 0}}),
    ),
  'a newer version': storage => storage.values.set(STORAGE_KEY, NEWER_STATE),
  'empty storage': storage => storage.values.clear(),
};

async function createFaultyServices(faultName, snapshotText = SNAPSHOT) {
  const services = createServicesWith({receipts}, ['a.jpg']);
  if (snapshotText !== null) {
    await services.snapshot.writeSnapshot(snapshotText);
  }
  STORAGE_FAULTS[faultName](services.storage);
  return services;
}

async function renderWithFault(faultName, snapshotText) {
  return renderApp(
    undefined,
    await createFaultyServices(faultName, snapshotText),
  );
}

async function readDisk({storage, snapshot, photoFiles}) {
  return {
    storedState: storage.values.get(STORAGE_KEY),
    snapshot: await snapshot.readSnapshot(),
    photoRefs: await photoFiles.listPhotoRefs(),
  };
}

it.each(Object.keys(STORAGE_FAULTS))(
  'shows the recovery screen and changes nothing after %s',
  async faultName => {
    const services = await createFaultyServices(faultName);
    const expected = await readDisk(services);

    await renderApp(undefined, services);
    await advanceTime(10_000);
    await setAppActive(services, false);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
    expect(await readDisk(services)).toEqual(expected);
  },
);

describe('a read that takes 6 s', () => {
  async function renderWithSlowRead() {
    const services = createServicesWith({receipts});
    const {getItem} = services.storage;
    services.storage.getItem = key =>
      new Promise(resolve => setTimeout(() => resolve(getItem(key)), 6000));
    jest.spyOn(services.storage, 'setItem');
    return renderApp(undefined, services);
  }

  it('shows a spinner and writes nothing meanwhile', async () => {
    const {storage} = await renderWithSlowRead();

    await advanceTime(5900);

    expect(screen.getByLabelText('Loading your receipts')).toBeOnTheScreen();
    expect(storage.setItem).not.toHaveBeenCalled();
  });

  it('ends in the stored wallet', async () => {
    const services = await renderWithSlowRead();

    await advanceTime(6100);

    expect(getBalance()).toHaveTextContent('€3.25');
    expect(getStoredWallet(services)).toEqual(buildWallet({receipts}));
  });
});

it('asks for an update if a newer version stored the wallet', async () => {
  await renderWithFault('a newer version');

  expect(screen.getByText(/Update the app to open them/)).toBeOnTheScreen();
});

describe('Retry', () => {
  it('opens the wallet once storage can be read', async () => {
    const {storage} = await renderWithFault('a failed read');
    storage.getItem.mockRestore();

    await pressButton('Retry');

    expect(getBalance()).toHaveTextContent('€3.25');
  });

  it('stays on the recovery screen if storage then returns null', async () => {
    const {storage} = await renderWithFault('a failed read');
    storage.getItem.mockResolvedValue(null);

    await pressButton('Retry');

    expect(screen.getByText(/storage couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('the snapshot', () => {
  it('is offered with its date and its open receipts', async () => {
    await renderWithFault('empty storage');

    expect(screen.getByText(/^Saved on 02\.01\.2027, 10:30/)).toBeOnTheScreen();
    expect(screen.getByText('1 (€3.25)')).toBeOnTheScreen();
  });

  it('is restored into empty storage for good', async () => {
    const services = await renderWithFault('empty storage');

    await pressButton('Restore safety copy');
    await restartApp(services);

    expect(getBalance()).toHaveTextContent('€3.25');
  });

  it('replaces damaged data only after a confirmation', async () => {
    const services = await renderWithFault('truncated JSON');

    await pressButton('Restore safety copy');
    expect(services.storage.values.get(STORAGE_KEY)).toBe(TRUNCATED_STATE);
    await pressButton('Replace and restore');

    expect(getStoredWallet(services).receipts).toEqual(receipts);
  });

  it('is restored without losing a photo that was taken after it', async () => {
    const services = await createFaultyServices('empty storage');
    await services.photoFiles.savePhoto('later.jpg');
    await renderApp(undefined, services);

    await pressButton('Restore safety copy');

    expect(await services.photoFiles.listPhotoRefs()).toEqual([
      'a.jpg',
      'later.jpg',
    ]);
  });

  it('is explained instead of offered if a newer version wrote it', async () => {
    await renderWithFault('empty storage', NEWER_STATE);

    expect(
      screen.getByText(/safety copy is from a newer version/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Restore/})).toBeNull();
  });
});

it('restores the photos as pending photos if nothing else is left', async () => {
  const services = await renderWithFault('empty storage', null);

  await pressButton('Restore photos');

  expect(getStoredWallet(services).pendingPhotos).toMatchObject([
    {photoRef: 'a.jpg'},
  ]);
});

it('asks before the photos replace a damaged snapshot', async () => {
  await renderWithFault('empty storage', TRUNCATED_STATE);

  await pressButton('Restore photos');

  expect(screen.getByText('Replace the saved data?')).toBeOnTheScreen();
});

describe('Save raw data', () => {
  it('saves both copies exactly as they were read', async () => {
    const {documents} = await renderWithFault('truncated JSON');

    await pressButton('Save raw data');

    expect(JSON.parse(documents.savedDocuments[0].text)).toEqual({
      storedState: TRUNCATED_STATE,
      snapshot: SNAPSHOT,
    });
    expect(screen.getByText('Raw data saved')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const {documents} = await renderWithFault('truncated JSON');
    injectFailure(documents, 'saveJsonDocument');

    await pressButton('Save raw data');

    expect(screen.getByText(/file couldn’t be saved/)).toBeOnTheScreen();
  });

  it('is not offered if nothing could be read', async () => {
    await renderWithFault('a failed read', null);

    expect(screen.queryByRole('button', {name: 'Save raw data'})).toBeNull();
  });
});

describe('Start over', () => {
  it('changes nothing if it is cancelled', async () => {
    const services = await renderWithFault('truncated JSON');
    const expected = await readDisk(services);

    await pressButton('Start over');
    await pressButton('Cancel');

    expect(await readDisk(services)).toEqual(expected);
  });

  it('leaves an empty wallet, no snapshot and no photo', async () => {
    const services = await renderWithFault('truncated JSON');

    await pressButton('Start over');
    await pressButton('Delete and start over');

    expect(getStoredWallet(services)).toEqual(buildWallet());
    expect(await readDisk(services)).toMatchObject({
      snapshot: null,
      photoRefs: [],
    });
  });

  it('hands toasts over to the opened app', async () => {
    await renderWithFault('truncated JSON');
    await pressButton('Start over');
    await pressButton('Delete and start over');

    await pressButton('Settings');
    await pressButton('Delete all data');
    await pressButton('Delete everything');

    expect(screen.getByText('All data deleted')).toBeOnTheScreen();
  });
});
