import {stat, TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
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
import {readTextFile, writeTextFile} from './textFiles';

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

/** iOS hands over a temporary file. Android's `content:` URI is copied to the cache first. */
async function resolveLocalPath(uri: string): Promise<string> {
  if (!uri.startsWith('content:')) {
    return convertUriToPath(uri);
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const documentService: DocumentService = {
  async saveJsonDocument(fileName: string, text: string): Promise<boolean> {
    // iOS ignores the fileName option and proposes the name of the source file.
    const sourcePath = `${TemporaryDirectoryPath}/${fileName}`;
    try {
      await writeTextFile(sourcePath, text);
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
    if (size === null) {
      const path = await resolveLocalPath(uri);
      return {
        byteCount: (await stat(path)).size,
        readText: () => readTextFile(path),
      };
    }
    return {
      byteCount: size,
      readText: async () => readTextFile(await resolveLocalPath(uri)),
    };
  },
};
