import type {SnapshotService} from '../../src/services/SnapshotService';
import type {StorageService} from '../../src/services/StorageService';
import type {PreviewDisk} from './previewDisk';

export const STORAGE_DIRECTORY = '/storage/';
export const SNAPSHOT_PATH = '/snapshot.json';

export function createStorageStandIn(disk: PreviewDisk): StorageService {
  return {
    getItem: async key => disk.entries.get(STORAGE_DIRECTORY + key) ?? null,
    setItem: (key, value) => disk.writeEntry(STORAGE_DIRECTORY + key, value),
  };
}

export function createSnapshotStandIn(disk: PreviewDisk): SnapshotService {
  return {
    readSnapshot: async () => disk.entries.get(SNAPSHOT_PATH) ?? null,
    writeSnapshot: serializedState =>
      disk.writeEntry(SNAPSHOT_PATH, serializedState),
    deleteSnapshot: () => disk.deleteEntry(SNAPSHOT_PATH),
  };
}
