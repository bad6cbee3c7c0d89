import {createHash} from 'node:crypto';

import {parseStoredWallet} from '../../../src/state/persistence/storedWallet';
import {parseBackupText} from '../../domain/backup/backupBuilders';
import {readFixture} from '../../fixtures/readFixture';

it('opens the stored state of version 1', () => {
  const text = readFixture('storedState.v1.json');
  const expected = JSON.parse(text);
  delete expected._persist;

  expect(parseStoredWallet(text)).toMatchObject(expected);
});

it('opens the export of version 1', () => {
  const text = readFixture('export.v1.json');
  const {
    receipts,
    stores,
    pendingPhotos,
    reminderSettings,
    appSettings,
    photos,
  } = JSON.parse(text);

  const backup = parseBackupText(text);

  expect(backup).toMatchObject({
    receipts,
    stores,
    pendingPhotos,
    reminderSettings,
    appSettings,
    skippedEntries: [],
  });
  expect([...backup.photos.keys()]).toEqual(Object.keys(photos));
});

// Phones hold data in these formats. A new format gets a new fixture and a migration.
it.each([
  ['storedState.v1.json', '8f3ef27312943d07'],
  ['export.v1.json', '7397ed2a58599f6f'],
])('leaves %s as it was released', (fileName, expectedHash) => {
  const content = JSON.stringify(JSON.parse(readFixture(fileName)));

  expect(createHash('sha256').update(content).digest('hex').slice(0, 16)).toBe(
    expectedHash,
  );
});
