import {MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {
  createFileName,
  listBackupPhotoRefs,
  serializeBackup,
} from '../../domain/backup/serializeBackup';
import type {PhotoFileService} from '../../services/PhotoFileService';
import type {AppThunk} from '../types';

// Leaves room for the indented records of a full wallet, so that import accepts every export.
const MAX_PHOTO_BYTES = MAX_BACKUP_BYTES - 4_000_000;

interface OmittedPhotoCounts {
  /** Photos whose file is not on this device or cannot be read. */
  missingPhotoCount: number;
  /** Photos that would have taken the file past the size limit. */
  excessPhotoCount: number;
}

export interface ExportReport extends OmittedPhotoCounts {
  receiptCount: number;
  photoCount: number;
}

async function readPhotos(
  photoFiles: PhotoFileService,
  photoRefs: string[],
): Promise<OmittedPhotoCounts & {base64ByPhotoRef: Map<string, string>}> {
  const base64ByPhotoRef = new Map<string, string>();
  let byteCount = 0;
  let missingPhotoCount = 0;
  let excessPhotoCount = 0;
  for (const photoRef of photoRefs) {
    // One unreadable photo must not keep the receipts from being exported.
    const base64 = await photoFiles.readPhotoBase64(photoRef).catch(() => null);
    if (base64 === null) {
      missingPhotoCount++;
    } else if (byteCount + base64.length > MAX_PHOTO_BYTES) {
      excessPhotoCount++;
    } else {
      base64ByPhotoRef.set(photoRef, base64);
      byteCount += base64.length;
    }
  }
  return {base64ByPhotoRef, missingPhotoCount, excessPhotoCount};
}

/** Resolves with null if the user cancels, and rejects if the file was not written. */
export function exportWallet(
  signal: AbortSignal,
): AppThunk<Promise<ExportReport | null>> {
  return async (_dispatch, getState, {documents, photoFiles}) => {
    const wallet = getState();
    const now = new Date();
    const {base64ByPhotoRef, ...omittedPhotoCounts} = await readPhotos(
      photoFiles,
      listBackupPhotoRefs(wallet),
    );
    if (signal.aborted) {
      return null;
    }
    const isSaved = await documents.saveJsonDocument(
      createFileName('export', now),
      serializeBackup(wallet, base64ByPhotoRef, now),
    );
    if (!isSaved) {
      return null;
    }
    return {
      receiptCount: wallet.receipts.length,
      photoCount: base64ByPhotoRef.size,
      ...omittedPhotoCounts,
    };
  };
}
