import dayjs from 'dayjs';

import {STORE_COLOR_PRESETS} from '../../src/theme/storeColors';
import type {Receipt} from '../../src/types/receipt';
import type {WalletRecords} from '../../src/types/wallet';
import {buildReceipt, buildStore} from '../../test/support/builders';
import {SAMPLE_SHOPS} from '../town/landmarks';

export const SAMPLE_PHOTO_REF = 'sample.jpg';

const {red, yellow, indigo, teal} = STORE_COLOR_PRESETS;
const STORE_COLORS = [red, yellow, indigo, teal];

// The lengths are coprime, so the combinations vary without a random number generator.
const STORE_INDEX_CYCLE = [0, 1, 0, 2, 0, 1, 3, 0, 2, 1, 0];
const SINGLE_USE_COUNT_CYCLE = [13, 6, 22, 9, 4, 17, 11, 28, 7, 15, 3, 19, 10];
const BEER_BOTTLE_COUNT_CYCLE = [0, 0, 6, 0, 2, 12, 0];
// January to December: more is drunk in summer and over the holidays.
const SEASON_FACTORS = [0.8, 0.5, 0.7, 1, 1, 1.5, 1.7, 1.4, 1, 0.9, 0.7, 1];

const OPEN_RECEIPTS: ({
  ageDays: number;
  storeIndex: number;
} & Partial<Receipt>)[] = [
  {
    ageDays: 0,
    storeIndex: 0,
    amountCents: 325,
    itemCount: 13,
    note: 'Papierbon liegt im Handschuhfach',
  },
  {ageDays: 6, storeIndex: 0, amountCents: 310, itemCount: 20},
  {ageDays: 20, storeIndex: 0, amountCents: 248, itemCount: 14},
  {
    ageDays: 11,
    storeIndex: 1,
    amountCents: 425,
    itemCount: 17,
    code: '2012345004252',
    codeFormat: 'ean13',
  },
  {
    ageDays: 420,
    storeIndex: 1,
    amountCents: 150,
    itemCount: 6,
    code: null,
    codeFormat: null,
    source: 'manual',
  },
  {
    ageDays: 34,
    storeIndex: 2,
    amountCents: 675,
    itemCount: 31,
    code: 'PB|897982937355768969448083',
    codeFormat: 'qr',
    source: 'photo',
    photoRef: SAMPLE_PHOTO_REF,
  },
];

function pickFromCycle(cycle: number[], index: number): number {
  return cycle[index % cycle.length];
}

function createId(prefix: string, index: number): string {
  return `${prefix.repeat(8)}-0000-4000-8000-${String(index).padStart(
    12,
    '0',
  )}`;
}

function createScannedReceipt(
  index: number,
  storeIndex: number,
  overrides: Partial<Receipt>,
): Receipt {
  const code = `7044182905173362${String(4981175 + index * 7919).padStart(
    8,
    '0',
  )}`;
  return buildReceipt({
    id: createId('b', index),
    storeId: createId('a', storeIndex),
    code,
    source: 'scan',
    ...overrides,
  });
}

/** Returns six open receipts, and redeemed ones up to `receiptCount` over the `dayCount` days before `now`. */
export function createSampleRecords(
  receiptCount: number,
  dayCount: number,
  now: Date,
): WalletRecords {
  const openReceipts = OPEN_RECEIPTS.map(
    ({ageDays, storeIndex, ...overrides}, index) =>
      createScannedReceipt(index, storeIndex, {
        issuedAt: dayjs(now).subtract(ageDays, 'day').toISOString(),
        ...overrides,
      }),
  );

  const redeemedCount = receiptCount - openReceipts.length;
  const redeemedReceipts = Array.from({length: redeemedCount}, (_, index) => {
    const redeemedAt = dayjs(now)
      .subtract(2 + Math.floor((index * dayCount) / redeemedCount), 'day')
      .hour(9 + (index % 10))
      .minute((index * 17) % 60);
    const singleUseCount = Math.round(
      pickFromCycle(SINGLE_USE_COUNT_CYCLE, index) *
        SEASON_FACTORS[redeemedAt.month()],
    );
    const beerBottleCount = pickFromCycle(BEER_BOTTLE_COUNT_CYCLE, index);
    return createScannedReceipt(
      openReceipts.length + index,
      pickFromCycle(STORE_INDEX_CYCLE, index),
      {
        amountCents: singleUseCount * 25 + beerBottleCount * 8,
        itemCount: singleUseCount + beerBottleCount,
        issuedAt: redeemedAt
          .subtract(index % 5, 'day')
          .subtract(20, 'minute')
          .toISOString(),
        redeemedAt: redeemedAt.toISOString(),
      },
    );
  });

  return {
    receipts: [...openReceipts, ...redeemedReceipts].reverse(),
    stores: SAMPLE_SHOPS.map((shop, index) =>
      buildStore({
        ...shop,
        id: createId('a', index),
        colorHex: STORE_COLORS[index],
      }),
    ),
    pendingPhotos: [],
  };
}

/** Returns the records of a shopper who has collected three receipts a week until `now`. */
export function createFrequentShopperRecords(
  receiptCount: number,
  now: Date,
): WalletRecords {
  return createSampleRecords(receiptCount, (receiptCount / 3) * 7, now);
}
