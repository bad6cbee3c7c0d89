import {CODE_FORMATS} from '@bonparat/contract';
import fc from 'fast-check';

const timestamp = fc
  .date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const text = fc.string({unit: 'binary', minLength: 1, maxLength: 20});
const photoRef = fc.uuid().map(id => `${id}.jpg`);
const degrees = fc
  .integer({min: -90e6, max: 90e6})
  .map(microdegrees => microdegrees / 1e6);

function createRecordsArbitrary(record, idPrefix) {
  return fc
    .array(record, {maxLength: 6})
    .map(records =>
      records.map((fields, index) => ({...fields, id: `${idPrefix}-${index}`})),
    );
}

const store = fc
  .record({
    name: text,
    colorHex: fc.stringMatching(/^#[0-9A-F]{6}$/),
    position: fc.option(fc.record({lat: degrees, lng: degrees})),
    address: fc.option(text),
    placeRef: fc.option(text),
    createdAt: timestamp,
  })
  .map(({position, ...fields}) => ({
    ...fields,
    lat: null,
    lng: null,
    ...position,
  }));

function createReceiptArbitrary(storeIds) {
  return fc
    .record({
      storeId: fc.constantFrom(null, ...storeIds),
      amountCents: fc.integer({min: 1, max: 99_999}),
      itemCount: fc.option(fc.nat(9999)),
      issuedAt: timestamp,
      receiptCode: fc.option(
        fc.record({
          code: text,
          codeFormat: fc.constantFrom(...CODE_FORMATS),
          hasLeadingFnc1: fc.boolean(),
        }),
      ),
      source: fc.constantFrom('scan', 'photo', 'manual'),
      redeemedAt: fc.option(timestamp, {freq: 2}),
      photoRef: fc.option(photoRef),
      note: fc.option(text),
      createdAt: timestamp,
      updatedAt: timestamp,
    })
    .map(({receiptCode, ...fields}) => ({
      ...fields,
      ...(receiptCode ?? {code: null, codeFormat: null, hasLeadingFnc1: false}),
      status: fields.redeemedAt === null ? 'open' : 'redeemed',
    }));
}

/** Any wallet that the app can produce. */
export const walletArbitrary = createRecordsArbitrary(store, 'store').chain(
  stores =>
    fc.record({
      stores: fc.constant(stores),
      receipts: createRecordsArbitrary(
        createReceiptArbitrary(stores.map(({id}) => id)),
        'receipt',
      ),
      pendingPhotos: createRecordsArbitrary(
        fc.record({photoRef, createdAt: timestamp}),
        'pending',
      ),
      reminderSettings: fc
        .record({
          enabled: fc.boolean(),
          weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
          time: fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/),
          isOfferDismissed: fc.boolean(),
        })
        .filter(({enabled, isOfferDismissed}) => isOfferDismissed || !enabled),
      appSettings: fc.record({
        theme: fc.constantFrom('system', 'light', 'dark'),
        language: fc.constantFrom('system', 'de', 'en'),
        country: fc.constantFrom('DE', 'AT'),
      }),
    }),
);
