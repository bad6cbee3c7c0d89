import {moveFile} from '@dr.pogodin/react-native-fs';
import {File} from 'expo-file-system';

import {snapshotService} from '../../../src/services/native/snapshotService';
import {fakeFileSystem} from './fakeFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./fakeFileSystem').fakeFileSystem.module,
);
jest.mock(
  'expo-file-system',
  () => require('./fakeFileSystem').fakeFileSystem.expoModule,
);

const {files} = fakeFileSystem;

beforeEach(fakeFileSystem.reset);

async function interruptDuringWrite(serializedState) {
  jest
    .spyOn(File.prototype, 'write')
    .mockImplementationOnce(function (content) {
      files.set(this.path, content.slice(0, 2));
      throw new Error('interrupted');
    });
  await expect(snapshotService.writeSnapshot(serializedState)).rejects.toThrow(
    'interrupted',
  );
}

async function interruptBetweenMoves(serializedState) {
  moveFile
    .mockImplementationOnce(moveFile.getMockImplementation())
    .mockRejectedValueOnce(new Error('interrupted'));
  await expect(snapshotService.writeSnapshot(serializedState)).rejects.toThrow(
    'interrupted',
  );
}

it('reads null before the first write', async () => {
  expect(await snapshotService.readSnapshot()).toBeNull();
});

it('reads the latest snapshot', async () => {
  await snapshotService.writeSnapshot('first');
  await snapshotService.writeSnapshot('second');

  expect(await snapshotService.readSnapshot()).toBe('second');
});

it('keeps no copy of a replaced snapshot', async () => {
  await snapshotService.writeSnapshot('first');
  await snapshotService.writeSnapshot('second');

  expect([...files.values()]).toEqual(['second']);
});

it('never reads a partly written first snapshot', async () => {
  await interruptDuringWrite('first');

  expect(await snapshotService.readSnapshot()).toBeNull();
});

it('keeps the last complete snapshot through consecutive interruptions', async () => {
  await snapshotService.writeSnapshot('first');

  await interruptBetweenMoves('second');
  await interruptDuringWrite('third');

  expect(await snapshotService.readSnapshot()).toBe('first');
});

it('writes again after an interruption', async () => {
  await snapshotService.writeSnapshot('first');
  await interruptBetweenMoves('second');

  await snapshotService.writeSnapshot('third');

  expect(await snapshotService.readSnapshot()).toBe('third');
});

it('deletes the files of an interrupted write too', async () => {
  await snapshotService.writeSnapshot('first');
  await interruptBetweenMoves('second');

  await snapshotService.deleteSnapshot();

  expect(files.size).toBe(0);
});
