import {z} from 'zod';

import {
  appSettingsSchema,
  pendingPhotoSchema,
  receiptSchema,
  reminderSettingsSchema,
  storeSchema,
  timestampSchema,
} from '../recordSchemas';

// docs/data-format.md describes this format.
export const BACKUP_APP_NAME = 'bonparat';
export const BACKUP_VERSION = 1;

// A file is read into memory as one string.
export const MAX_BACKUP_MEGABYTES = 40;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const JPEG_BASE64_PREFIX = '/9j/';

export const headerSchema = z.object({
  app: z.literal(BACKUP_APP_NAME),
  version: z.int().min(1),
});

/** Leaves the records unchecked, so that an invalid one does not reject the whole file. */
export const sectionsSchema = z.object({
  exportedAt: z.unknown().optional(),
  receipts: z.array(z.unknown()),
  stores: z.array(z.unknown()).nullish(),
  pendingPhotos: z.array(z.unknown()).nullish(),
  reminderSettings: z.unknown().optional(),
  appSettings: z.unknown().optional(),
  photos: z.record(z.string(), z.unknown()).nullish(),
});

/** Converts to UTC with milliseconds, because the app compares timestamps as strings. */
export const backupTimestampSchema = z.iso
  .datetime({offset: true, local: true})
  .pipe(z.coerce.date())
  .transform(date => date.toISOString())
  .pipe(timestampSchema);

export const backupReceiptSchema = receiptSchema
  .extend({
    issuedAt: backupTimestampSchema,
    redeemedAt: backupTimestampSchema.nullable().default(null),
    createdAt: backupTimestampSchema,
    updatedAt: backupTimestampSchema,
  })
  .refine(({code, codeFormat}) => code === null || codeFormat !== null, {
    path: ['codeFormat'],
  })
  .refine(
    ({status, redeemedAt}) => (status === 'redeemed') === (redeemedAt !== null),
    {path: ['redeemedAt']},
  )
  .transform(receipt =>
    receipt.code === null
      ? {...receipt, codeFormat: null, hasLeadingFnc1: false}
      : receipt,
  );

export const backupStoreSchema = storeSchema
  .extend({createdAt: backupTimestampSchema})
  .refine(({lat, lng}) => lat !== null || lng === null, {path: ['lat']})
  .refine(({lat, lng}) => lng !== null || lat === null, {path: ['lng']});

export const backupPendingPhotoSchema = pendingPhotoSchema.extend({
  createdAt: backupTimestampSchema,
});

export const backupPhotoSchema = z.base64().startsWith(JPEG_BASE64_PREFIX);

// Both settings schemas strip the fields that belong to the device, and drop the stored state's
// defaults, so that a setting that the file lacks keeps its current value.
const reminderFields = reminderSettingsSchema.shape;
export const backupReminderSettingsSchema = z
  .object({
    enabled: reminderFields.enabled.unwrap(),
    weekdays: reminderFields.weekdays
      .unwrap()
      .transform(weekdays => [...new Set(weekdays)].sort()),
    time: reminderFields.time.unwrap(),
    isOfferDismissed: reminderFields.isOfferDismissed.unwrap(),
  })
  .partial();

const appFields = appSettingsSchema.shape;
export const backupAppSettingsSchema = z
  .object({
    theme: appFields.theme.unwrap(),
    language: appFields.language.unwrap(),
    country: appFields.country.unwrap(),
  })
  .partial();
