import {z} from 'zod';

export const PHOTO_FIELD_NAME = 'photo';
export const RECOGNITION_TIMEOUT_MS = 20_000;

export const CODE_FORMATS = [
  'code128',
  'ean13',
  'ean8',
  'itf',
  'qr',
  'aztec',
] as const;

export type CodeFormat = (typeof CODE_FORMATS)[number];

/** The response of `POST /recognize`. A field that is not certain is null. */
export const recognitionResultSchema = z.object({
  amountCents: z.int().nullable(),
  /** The receipt's local time without an offset, or only its date. */
  issuedAt: z.union([z.iso.datetime({local: true}), z.iso.date()]).nullable(),
  storeName: z.string().nullable(),
  itemCount: z.int().nullable(),
  code: z.string().nullable(),
  codeFormat: z.enum(CODE_FORMATS).nullable(),
  hasLeadingFnc1: z.boolean().default(false),
  confidence: z.number().min(0).max(1),
});

export type RecognitionResult = z.infer<typeof recognitionResultSchema>;
