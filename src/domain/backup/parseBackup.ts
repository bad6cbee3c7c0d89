import type {z} from 'zod';

import type {AppSettings, ReminderSettings} from '../../types/settings';
import type {WalletRecords} from '../../types/wallet';
import {
  BACKUP_VERSION,
  backupAppSettingsSchema,
  backupPendingPhotoSchema,
  backupPhotoSchema,
  backupReceiptSchema,
  backupReminderSettingsSchema,
  backupStoreSchema,
  backupTimestampSchema,
  headerSchema,
  sectionsSchema,
} from './backupFormat';
import {ImportError} from './ImportError';
import {parseEntries, parseRecords, type SkippedEntry} from './parseEntries';

export interface BackupPhoto {
  /** A name generated on this device. The file's own `photoRef` never reaches the file system. */
  localPhotoRef: string;
  base64: string;
}

/** The valid content of a backup file. A record's `photoRef` is only a key of `photos`. */
export interface Backup extends WalletRecords {
  exportedAt: string | null;
  reminderSettings: Partial<ReminderSettings>;
  appSettings: Partial<AppSettings>;
  photos: ReadonlyMap<string, BackupPhoto>;
  skippedEntries: SkippedEntry[];
}

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new ImportError('invalidJson');
  }
}

function parseSections(text: string): z.output<typeof sectionsSchema> {
  const content = parseJson(text);
  const header = headerSchema.safeParse(content);
  if (!header.success) {
    throw new ImportError('unknownFormat');
  }
  if (header.data.version > BACKUP_VERSION) {
    throw new ImportError('newerVersion');
  }
  const sections = sectionsSchema.safeParse(content);
  if (!sections.success) {
    const [section] = sections.error.issues[0].path;
    throw new ImportError('invalidSection', String(section));
  }
  return sections.data;
}

function parsePhotos(
  section: Record<string, unknown>,
  createPhotoRef: () => string,
): Pick<Backup, 'photos' | 'skippedEntries'> {
  const photoRefs = Object.keys(section);
  const {valueByIndex, skippedEntries} = parseEntries(
    'photos',
    Object.values(section),
    backupPhotoSchema,
  );
  const photos = new Map<string, BackupPhoto>();
  for (const [index, base64] of valueByIndex) {
    photos.set(photoRefs[index], {localPhotoRef: createPhotoRef(), base64});
  }
  return {photos, skippedEntries};
}

/** Throws an `ImportError` if `text` as a whole is not a backup that this release can read. */
export function parseBackup(
  text: string,
  createPhotoRef: () => string,
): Backup {
  const sections = parseSections(text);
  const photoSection = parsePhotos(sections.photos ?? {}, createPhotoRef);
  const receipts = parseRecords(
    'receipts',
    sections.receipts,
    backupReceiptSchema,
  );
  const stores = parseRecords(
    'stores',
    sections.stores ?? [],
    backupStoreSchema,
  );
  const pendingPhotos = parseRecords(
    'pendingPhotos',
    sections.pendingPhotos ?? [],
    backupPendingPhotoSchema.refine(({photoRef}) =>
      photoSection.photos.has(photoRef),
    ),
  );
  const reminderSettings = parseEntries(
    'reminderSettings',
    [sections.reminderSettings ?? {}],
    backupReminderSettingsSchema,
  );
  const appSettings = parseEntries(
    'appSettings',
    [sections.appSettings ?? {}],
    backupAppSettingsSchema,
  );

  return {
    exportedAt:
      backupTimestampSchema.safeParse(sections.exportedAt).data ?? null,
    receipts: receipts.records,
    stores: stores.records,
    pendingPhotos: pendingPhotos.records,
    reminderSettings: reminderSettings.valueByIndex.get(0) ?? {},
    appSettings: appSettings.valueByIndex.get(0) ?? {},
    photos: photoSection.photos,
    skippedEntries: [
      receipts,
      stores,
      pendingPhotos,
      photoSection,
      reminderSettings,
      appSettings,
    ].flatMap(({skippedEntries}) => skippedEntries),
  };
}
