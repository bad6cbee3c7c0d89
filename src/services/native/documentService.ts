import {
  readFile,
  stat,
  TemporaryDirectoryPath,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import type {DocumentService, PickedDocument} from '../DocumentService';
import {deleteIfExists} from './deleteIfExists';
import {convertPathToUri, convertUriToPath} from './fileUri';

/** Resolves with null if the user cancels, which the library reports as a rejection. */
async function waitForDialog<T>(dialogResult: Promise<T>): Promise<T | null> {
  try {
    return await dialogResult;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

function createDocument(path: string, byteCount: number): PickedDocument {
  return {byteCount, readText: () => readFile(path, 'utf8')};
}

async function copyDocumentToCache(uri: string): Promise<PickedDocument> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  const path = convertUriToPath(copy.localUri);
  return createDocument(path, (await stat(path)).size);
}

export const documentService: DocumentService = {
  async saveJsonDocument(fileName: string, text: string): Promise<boolean> {
    // iOS ignores the fileName option and proposes the name of the source file.
    const sourcePath = `${TemporaryDirectoryPath}/${fileName}`;
    try {
      await writeFile(sourcePath, text, 'utf8');
      const results = await waitForDialog(
        saveDocuments({
          sourceUris: [convertPathToUri(sourcePath)],
          fileName,
          mimeType: 'application/json',
          copy: true,
        }),
      );
      if (results?.[0].error) {
        throw new Error(
          `saveDocuments failed for ${fileName}: ${results[0].error}`,
        );
      }
      return results !== null;
    } finally {
      await deleteIfExists(sourcePath);
    }
  },

  async pickDocument(): Promise<PickedDocument | null> {
    // No type filter: many Android providers label JSON as application/octet-stream.
    const results = await waitForDialog(pick());
    if (results === null) {
      return null;
    }
    const [{uri, size}] = results;
    // An Android provider may report no size, in which case a local copy is measured.
    return size === null
      ? copyDocumentToCache(uri)
      : createDocument(convertUriToPath(uri), size);
  },
};
