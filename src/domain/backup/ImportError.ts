type ImportErrorCode =
  | 'readFailed'
  | 'fileTooLarge'
  | 'invalidJson'
  | 'unknownFormat'
  | 'newerVersion'
  | 'invalidSection'
  | 'storageLimitExceeded'
  | 'photoWriteFailed';

/** The reason why nothing was imported. `code` is a key under `backup.import.errors` in the translations. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  /** The top-level field of the file that `invalidSection` refers to. */
  readonly section: string | undefined;

  constructor(code: ImportErrorCode, section?: string) {
    super(`import failed with code ${code}`);
    this.name = 'ImportError';
    this.code = code;
    this.section = section;
  }
}
