import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import {documentService} from '../../../src/services/native/documentService';
import {fakeFileSystem} from './fakeFileSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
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

describe('saveJsonDocument', () => {
  function saveBackup() {
    return documentService.saveJsonDocument('backup.json', '{}');
  }

  it('saves a copy of a file named by a percent-encoded URI', async () => {
    saveDocuments.mockResolvedValue([{error: null}]);

    expect(await saveBackup()).toBe(true);
    expect(saveDocuments).toHaveBeenLastCalledWith({
      sourceUris: ['file:///My%20App/tmp/backup.json'],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('has written the text when the dialog opens', async () => {
    let sourceText;
    saveDocuments.mockImplementation(async () => {
      sourceText = files.get('/My App/tmp/backup.json');
      return [{error: null}];
    });

    await saveBackup();

    expect(sourceText).toBe('{}');
  });

  it('rejects if the library resolves with an error', async () => {
    saveDocuments.mockResolvedValue([{error: 'No data was copied'}]);

    await expect(saveBackup()).rejects.toThrow('No data was copied');
  });

  it('resolves with false if the user cancels', async () => {
    saveDocuments.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await saveBackup()).toBe(false);
  });

  it('deletes its temporary file after a failure', async () => {
    saveDocuments.mockRejectedValue(new Error('ENOSPC'));

    await expect(saveBackup()).rejects.toThrow('ENOSPC');

    expect(files.size).toBe(0);
  });
});

describe('pickDocument', () => {
  it('reads a file by its percent-encoded URI', async () => {
    files.set('/tmp/Grün 2.json', '{}');
    pick.mockResolvedValue([{uri: 'file:///tmp/Gr%C3%BCn%202.json', size: 2}]);

    const document = await documentService.pickDocument();

    expect(await document.readText()).toBe('{}');
  });

  it('reads a content: URI through a local copy', async () => {
    files.set('/cache/import.json', '{}');
    pick.mockResolvedValue([{uri: 'content://downloads/msf%3A12', size: 2}]);
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/import.json'},
    ]);

    const document = await documentService.pickDocument();

    expect(await document.readText()).toBe('{}');
  });

  it('measures a local copy if the provider reports no size', async () => {
    files.set('/cache/import.json', '{"a":1}');
    pick.mockResolvedValue([{uri: 'content://drive/1', size: null}]);
    keepLocalCopy.mockResolvedValue([
      {status: 'success', localUri: 'file:///cache/import.json'},
    ]);

    expect((await documentService.pickDocument()).byteCount).toBe(7);
  });

  it('rejects if the local copy fails', async () => {
    pick.mockResolvedValue([{uri: 'content://drive/1', size: null}]);
    keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'ENOSPC'}]);

    await expect(documentService.pickDocument()).rejects.toThrow('ENOSPC');
  });

  it('resolves with null if the user cancels', async () => {
    pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentService.pickDocument()).toBeNull();
  });
});
