import {
  DocumentDirectoryPath,
  exists,
  moveFile,
} from '@dr.pogodin/react-native-fs';

import type {SnapshotService} from '../SnapshotService';
import {deleteIfExists} from './deleteIfExists';
import {readTextFile, writeTextFile} from './textFiles';

const CURRENT_PATH = `${DocumentDirectoryPath}/snapshot.json`;
const PREVIOUS_PATH = `${DocumentDirectoryPath}/snapshot.previous.json`;
const PARTIAL_PATH = `${DocumentDirectoryPath}/snapshot.partial.json`;

export const snapshotService: SnapshotService = {
  async readSnapshot(): Promise<string | null> {
    for (const path of [CURRENT_PATH, PREVIOUS_PATH]) {
      if (await exists(path)) {
        return readTextFile(path);
      }
    }
    return null;
  },

  async writeSnapshot(serializedState: string): Promise<void> {
    await writeTextFile(PARTIAL_PATH, serializedState);
    // moveFile does not overwrite on iOS, so the old snapshot stays readable at PREVIOUS_PATH meanwhile.
    if (await exists(CURRENT_PATH)) {
      await deleteIfExists(PREVIOUS_PATH);
      await moveFile(CURRENT_PATH, PREVIOUS_PATH);
    }
    await moveFile(PARTIAL_PATH, CURRENT_PATH);
    await deleteIfExists(PREVIOUS_PATH);
  },

  async deleteSnapshot(): Promise<void> {
    for (const path of [PARTIAL_PATH, PREVIOUS_PATH, CURRENT_PATH]) {
      await deleteIfExists(path);
    }
  },
};
