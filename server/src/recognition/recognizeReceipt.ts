import type {RecognitionResult} from '@bonparat/contract';
import {readBarcode} from './barcode/readBarcode';
import {getConfidence} from './fields/getConfidence';
import {decodePhoto} from './image/decodePhoto';
import {readFields} from './readFields';
import type {TextModels} from './text/models';

const WORD_PATTERN = /[a-z]{5}/i;

/** `deadline` is the time, in epoch milliseconds, at which the request times out. */
export async function recognizeReceipt(
  models: TextModels,
  photo: Buffer,
  deadline: number,
): Promise<RecognitionResult> {
  if (Date.now() > deadline) {
    throw new Error(`deadline ${deadline} passed while the photo was queued`);
  }
  const image = await decodePhoto(photo);
  const {fields, rows} = await readFields(models, image, deadline);
  const lines = rows.flatMap(row => row.lines);
  // A close-up of a code has no words; a parcel label or a bottle has other words than a receipt.
  const isUnrelated =
    !fields && lines.some(line => WORD_PATTERN.test(line.text));
  const barcode = isUnrelated ? null : await readBarcode(image, lines);
  return {
    amountCents: fields?.amount?.cents ?? null,
    issuedAt: fields?.issuedAt ?? null,
    storeName: fields?.storeName ?? null,
    itemCount: fields?.itemCount ?? null,
    code: barcode?.code ?? null,
    codeFormat: barcode?.codeFormat ?? null,
    hasLeadingFnc1: barcode?.hasLeadingFnc1 ?? false,
    confidence: getConfidence(fields, barcode !== null),
  };
}
