import uuid from 'react-native-uuid';

import {MAX_BACKUP_BYTES} from '../../domain/backup/backupFormat';
import {ImportError} from '../../domain/backup/ImportError';
import {
  mergeBackup,
  type ImportCounts,
  type MergeResult,
} from '../../domain/backup/mergeBackup';
import {
  parseBackup,
  type Backup,
  type BackupPhoto,
} from '../../domain/backup/parseBackup';
import {exceedsStorageLimit} from '../../domain/wallet';
import type {PhotoFileService} from '../../services/PhotoFileService';
import {replaceWallet} from '../persistence/replaceWallet';
import {deleteUnreferencedPhotos} from '../photoThunks';
import {enableReminders} from '../reminders/reminderThunks';
import type {AppThunk} from '../types';

export interface ImportPreview extends Omit<MergeResult, 'wallet'> {
  backup: Backup;
  localPhotoRefs: ReadonlySet<string>;
}

export interface ImportReport {
  counts: ImportCounts;
  /** The file had reminders on, and this device did not allow notifications. */
  areRemindersDenied: boolean;
}

function mergeIntoCurrentWallet(
  backup: Backup,
  localPhotoRefs: ReadonlySet<string>,
): AppThunk<MergeResult> {
  return (_dispatch, getState) => {
    const result = mergeBackup(getState(), backup, localPhotoRefs);
    if (exceedsStorageLimit(result.wallet)) {
      throw new ImportError('storageLimitExceeded');
    }
    return result;
  };
}

/** Lets the user pick a file, and changes nothing. Resolves with null if the user cancels. */
export function previewImport(): AppThunk<Promise<ImportPreview | null>> {
  return async (dispatch, _getState, {documents, photoFiles}) => {
    const pickedDocument = await documents.pickDocument();
    if (pickedDocument === null) {
      return null;
    }
    if (pickedDocument.byteCount > MAX_BACKUP_BYTES) {
      throw new ImportError('fileTooLarge');
    }
    const backup = parseBackup(
      await pickedDocument.readText(),
      () => `${uuid.v4()}.jpg`,
    );
    const localPhotoRefs = new Set(await photoFiles.listPhotoRefs());
    const {photos, counts, includesSettings} = dispatch(
      mergeIntoCurrentWallet(backup, localPhotoRefs),
    );
    return {backup, localPhotoRefs, photos, counts, includesSettings};
  };
}

async function writePhotos(
  photoFiles: PhotoFileService,
  photos: BackupPhoto[],
): Promise<void> {
  try {
    for (const {localPhotoRef, base64} of photos) {
      await photoFiles.writePhotoBase64(localPhotoRef, base64);
    }
  } catch {
    throw new ImportError('photoWriteFailed');
  }
}

function commitImport({
  backup,
  localPhotoRefs,
}: ImportPreview): AppThunk<Promise<ImportReport>> {
  return async dispatch => {
    // The wallet can have changed since the preview.
    const {wallet, counts, includesSettings} = dispatch(
      mergeIntoCurrentWallet(backup, localPhotoRefs),
    );
    const needsPermission =
      includesSettings && backup.reminderSettings.enabled === true;
    const reminderSettings = needsPermission
      ? {...wallet.reminderSettings, enabled: false}
      : wallet.reminderSettings;
    await dispatch(replaceWallet({...wallet, reminderSettings}));
    return {
      counts,
      areRemindersDenied:
        needsPermission && !(await dispatch(enableReminders())),
    };
  };
}

/**
 * Writes the photos under new names, and then the records in one step. If it rejects, or resolves
 * with null because `signal` was aborted, the wallet and its photos are unchanged.
 */
export function importBackup(
  preview: ImportPreview,
  signal: AbortSignal,
): AppThunk<Promise<ImportReport | null>> {
  return async (dispatch, _getState, {photoFiles}) => {
    try {
      await writePhotos(photoFiles, preview.photos);
      return signal.aborted ? null : await dispatch(commitImport(preview));
    } finally {
      const photoRefs = preview.photos.map(({localPhotoRef}) => localPhotoRef);
      // The next launch deletes a file that cannot be deleted now.
      await dispatch(deleteUnreferencedPhotos(photoRefs)).catch(() => {});
    }
  };
}
