import type {SnapshotService} from '../../src/services/SnapshotService';

export function createFakeSnapshot(): SnapshotService {
  let content: string | null = null;
  return {
    readSnapshot: async () => content,
    async writeSnapshot(serializedState) {
      content = serializedState;
    },
    async deleteSnapshot() {
      content = null;
    },
  };
}
