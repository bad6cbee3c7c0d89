import type {CodeFormat} from '@bonparat/contract';

export type ReceiptSource = 'scan' | 'photo' | 'manual';
export type ReceiptStatus = 'open' | 'redeemed';

/** Everything that is needed to redraw a printed code. */
export interface ReceiptCode {
  code: string;
  codeFormat: CodeFormat;
  /** Marks GS1-128, which a till tells apart from plain Code 128. */
  hasLeadingFnc1: boolean;
}

/** All timestamps are ISO 8601 in UTC with milliseconds, so they sort as strings. */
export interface Receipt {
  id: string;
  storeId: string | null;
  amountCents: number;
  itemCount: number | null;
  issuedAt: string;
  code: string | null;
  codeFormat: CodeFormat | null;
  hasLeadingFnc1: boolean;
  source: ReceiptSource;
  status: ReceiptStatus;
  redeemedAt: string | null;
  /** A file name in the photo directory, never a path. */
  photoRef: string | null;
  note: string | null;
  createdAt: string;
  updatedAt: string;
}

/** A photo that waits for recognition. It does not count towards the balance. */
export interface PendingPhoto {
  id: string;
  photoRef: string;
  createdAt: string;
}
