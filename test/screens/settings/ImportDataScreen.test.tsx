import {act, screen} from '@testing-library/react-native';

import {buildBackupText} from '../../domain/backup/backupBuilders';
import {injectFailure} from '../../state/persistence/launchState';
import {buildReceipt, buildStore} from '../../support/builders';
import {getBalance, pressButton} from '../../support/interactions';
import {getStoredWallet} from '../../support/renderApp';
import {getRow, renderSettings} from './settingsFlows';

async function openImport(wallet) {
  const services = await renderSettings(wallet);
  await pressButton('Import data');
  return services;
}

async function openPreview(sections, wallet) {
  const services = await openImport(wallet);
  services.documents.setPickedText(buildBackupText(sections));
  await pressButton('Choose file');
  return services;
}

it('previews the counts', async () => {
  const existing = buildReceipt();

  await openPreview(
    {
      receipts: [existing, buildReceipt(), buildReceipt()],
      stores: [buildStore()],
    },
    {receipts: [existing]},
  );

  expect(getRow('New receipts')).toHaveTextContent(/2$/);
  expect(getRow('Receipts already here')).toHaveTextContent(/1$/);
  expect(getRow('New stores')).toHaveTextContent(/1$/);
});

it('imports nothing if the preview is cancelled', async () => {
  const services = await openPreview({receipts: [buildReceipt()]});

  await pressButton('Cancel');

  expect(getStoredWallet(services).receipts).toEqual([]);
});

it('ends in the Wallet with the imported balance', async () => {
  await openPreview({receipts: [buildReceipt({amountCents: 425})]});

  await pressButton('Import');
  await pressButton('Done');

  expect(getBalance()).toHaveTextContent('€4.25');
});

it('imports two of three records and reports the one with the amount -5', async () => {
  const receipts = [
    buildReceipt({code: '123'}),
    buildReceipt({code: null}),
    buildReceipt({amountCents: -5}),
  ];
  const services = await openPreview({receipts});

  await pressButton('Import');

  expect(getStoredWallet(services).receipts).toEqual(receipts.slice(0, 2));
  expect(getRow('Receipt 3')).toHaveTextContent(/“amountCents” can’t be -5/);
});

it('shows an invalid value as it is in the file', async () => {
  await openPreview({
    receipts: [buildReceipt({status: '{{field}} $t(common.back) &'})],
  });

  expect(
    screen.getByText('“status” can’t be "{{field}} $t(common.back) &".'),
  ).toBeOnTheScreen();
});

it('lists the remaining invalid records on request', async () => {
  await openPreview({receipts: Array(10).fill(null)});

  await pressButton('Show more');

  expect(screen.getByText('Receipt 10')).toBeOnTheScreen();
});

it('disables Import if the file has nothing new', async () => {
  const receipts = [buildReceipt()];

  await openPreview({receipts}, {receipts});

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeDisabled();
});

it.each([
  [{app: 'other'}, /isn’t a Bonparat export/],
  [{version: 2}, /from a newer version/],
  [{receipts: null}, /“receipts” part of the file/],
])('names the cause of refusing a file with %j', async (sections, message) => {
  await openPreview(sections);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each([
  [40_000_001, /larger than 40 MB/],
  [100, /couldn’t be read/],
])(
  'names the cause of refusing an unreadable file of %i bytes',
  async (byteCount, message) => {
    const {documents} = await openImport();
    documents.pickDocument.mockResolvedValue({
      byteCount,
      readText: () => Promise.reject(new Error('I/O error')),
    });

    await pressButton('Choose file');

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

it('shows no error if the picker is cancelled', async () => {
  await openImport();

  await pressButton('Choose file');

  expect(screen.getByText('Bring your receipts back')).toBeOnTheScreen();
});

it('ignores a file that finishes loading after Cancel', async () => {
  const {documents} = await openImport();
  let finishRead;
  documents.pickDocument.mockResolvedValue({
    byteCount: 100,
    readText: () => new Promise(resolve => (finishRead = resolve)),
  });
  await pressButton('Choose file');

  await pressButton('Cancel');
  await act(async () => finishRead(buildBackupText()));

  expect(screen.getByText('Bring your receipts back')).toBeOnTheScreen();
});

it('explains why imported reminders stay off', async () => {
  const {notifications} = await openPreview({
    reminderSettings: {enabled: true},
  });
  notifications.permission = 'denied';

  await pressButton('Import');

  expect(screen.getByText(/^Reminders are off because/)).toBeOnTheScreen();
});

it('says so if the imported records are not stored yet', async () => {
  const {storage} = await openPreview({receipts: [buildReceipt()]});
  injectFailure(storage, 'setItem');

  await pressButton('Import');

  expect(screen.getByText('Imported, but not saved yet')).toBeOnTheScreen();
});
