export interface PickedDocument {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/** The system's file dialogs. */
export interface DocumentService {
  /** Resolves with false if the user cancels, and rejects if the file was not written. */
  saveJsonDocument(fileName: string, text: string): Promise<boolean>;
  /** Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
