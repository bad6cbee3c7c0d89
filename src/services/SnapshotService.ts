/** A file with the last valid state, which outlives a loss of the storage engine's database. */
export interface SnapshotService {
  /** Resolves with null if no snapshot exists. */
  readSnapshot(): Promise<string | null>;
  /** An interrupted write leaves a complete snapshot to read. Calls must not overlap. */
  writeSnapshot(serializedState: string): Promise<void>;
  /** Idempotent. */
  deleteSnapshot(): Promise<void>;
}
