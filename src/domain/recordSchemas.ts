import {CODE_FORMATS} from '@bonparat/contract';
import {z} from 'zod';

import type {PendingPhoto, Receipt} from '../types/receipt';
import type {AppSettings, ReminderSettings} from '../types/settings';
import type {Store} from '../types/store';
import type {Wallet} from '../types/wallet';
import {MAX_CODE_LENGTH} from './codes';
import {MAX_ITEM_COUNT} from './itemCount';
import {MAX_AMOUNT_CENTS} from './money';

export const MAX_NOTE_LENGTH = 500;
export const MAX_STORE_NAME_LENGTH = 40;

const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime();

export const receiptSchema = z.object({
  id: idSchema,
  storeId: idSchema.nullable().default(null),
  amountCents: z.int().min(1).max(MAX_AMOUNT_CENTS),
  itemCount: z.int().min(0).max(MAX_ITEM_COUNT).nullable().default(null),
  issuedAt: timestampSchema,
  code: z.string().min(1).max(MAX_CODE_LENGTH).nullable().default(null),
  codeFormat: z.enum(CODE_FORMATS).nullable().default(null),
  hasLeadingFnc1: z.boolean().default(false),
  source: z.enum(['scan', 'photo', 'manual']),
  status: z.enum(['open', 'redeemed']),
  redeemedAt: timestampSchema.nullable().default(null),
  photoRef: z.string().nullable().default(null),
  note: z.string().max(MAX_NOTE_LENGTH).nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Receipt>;

export const storeSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_STORE_NAME_LENGTH),
  colorHex: z.string().regex(/^#[0-9a-f]{6}$/i),
  lat: z.number().min(-90).max(90).nullable().default(null),
  lng: z.number().min(-180).max(180).nullable().default(null),
  address: z.string().nullable().default(null),
  placeRef: z.string().nullable().default(null),
  createdAt: timestampSchema,
}) satisfies z.ZodType<Store>;

export const pendingPhotoSchema = z.object({
  id: idSchema,
  photoRef: z.string(),
  createdAt: timestampSchema,
}) satisfies z.ZodType<PendingPhoto>;

// Each setting has a default, so a wallet stored before the setting existed still loads.
export const reminderSettingsSchema = z.object({
  enabled: z.boolean().default(false),
  weekdays: z.array(z.int().min(1).max(7)).default([6]),
  time: z.iso.time({precision: -1}).default('09:00'),
  scheduledIds: z.array(z.string()).default([]),
  isOfferDismissed: z.boolean().default(false),
}) satisfies z.ZodType<ReminderSettings>;

export const appSettingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['system', 'de', 'en']).default('system'),
  country: z.enum(['DE', 'AT']).default('DE'),
  lastBrightness: z.number().nullable().default(null),
}) satisfies z.ZodType<AppSettings>;

export const walletSchema = z.object({
  receipts: z.array(receiptSchema),
  stores: z.array(storeSchema),
  pendingPhotos: z.array(pendingPhotoSchema),
  reminderSettings: reminderSettingsSchema,
  appSettings: appSettingsSchema,
}) satisfies z.ZodType<Wallet>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings =
  reminderSettingsSchema.parse({});
export const DEFAULT_APP_SETTINGS: AppSettings = appSettingsSchema.parse({});
