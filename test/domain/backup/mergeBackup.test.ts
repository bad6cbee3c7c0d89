import {hasChanges, mergeBackup} from '../../../src/domain/backup/mergeBackup';
import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {
  buildReceipt,
  buildStore,
  buildWallet,
  NOW,
} from '../../support/builders';
import {buildBackup, buildPendingPhoto} from './backupBuilders';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-09T10:00:00.000Z';

function mergeSections(wallet, sections, localPhotoRefs = []) {
  return mergeBackup(
    buildWallet(wallet),
    buildBackup(sections),
    new Set(localPhotoRefs),
  );
}

describe('receipts', () => {
  const existing = buildReceipt({updatedAt: NOW});

  it('adds a new one and keeps those that the file lacks', () => {
    const added = buildReceipt();

    const {wallet, counts} = mergeSections(
      {receipts: [existing]},
      {receipts: [added]},
    );

    expect(wallet.receipts).toEqual([existing, added]);
    expect(counts).toMatchObject({newReceipts: 1, updatedReceipts: 0});
  });

  it('returns one to the store that was deleted after the export', () => {
    const store = buildStore();
    const exported = {...existing, storeId: store.id};

    const {wallet} = mergeSections(
      {receipts: [existing]},
      {receipts: [exported], stores: [store]},
    );

    expect(wallet.receipts).toEqual([exported]);
  });

  it('replaces one that the file updated later', () => {
    const changed = {...existing, amountCents: 100, updatedAt: LATER};

    const {wallet, counts} = mergeSections(
      {receipts: [existing]},
      {receipts: [changed]},
    );

    expect(wallet.receipts).toEqual([changed]);
    expect(counts).toMatchObject({newReceipts: 0, updatedReceipts: 1});
  });

  it.each([EARLIER, NOW, '2027-01-08T17:00:00+01:00'])(
    'keeps one that the file updated at %s',
    updatedAt => {
      const changed = {...existing, amountCents: 100, updatedAt};

      const result = mergeSections(
        {receipts: [existing]},
        {receipts: [changed]},
      );

      expect(result.wallet.receipts).toEqual([existing]);
      expect(result.counts.unchangedReceipts).toBe(1);
      expect(hasChanges(result)).toBe(false);
    },
  );

  it('keeps a storeId only if the wallet or the file has that store', () => {
    const {wallet} = mergeSections(
      {stores: [buildStore({id: 'local'})]},
      {
        stores: [
          buildStore({id: 'imported'}),
          buildStore({id: 'invalid', name: ''}),
        ],
        receipts: ['local', 'imported', 'invalid', 'unknown'].map(storeId =>
          buildReceipt({storeId}),
        ),
      },
    );

    expect(wallet.receipts.map(({storeId}) => storeId)).toEqual([
      'local',
      'imported',
      null,
      null,
    ]);
  });
});

it('keeps an existing store', () => {
  const store = buildStore();

  const {wallet} = mergeSections(
    {stores: [store]},
    {stores: [{...store, name: 'Renamed'}]},
  );

  expect(wallet.stores).toEqual([store]);
});

describe('photos', () => {
  const receipt = buildReceipt({photoRef: 'a.jpg'});
  const photos = {'a.jpg': JPEG_BASE64};

  it('gives a photo a local name in place of its photoRef', () => {
    const result = mergeSections(
      {},
      {
        receipts: [buildReceipt({photoRef: '../snapshot.json'})],
        photos: {'../snapshot.json': JPEG_BASE64},
      },
    );

    expect(result.wallet.receipts[0].photoRef).toBe('local-1.jpg');
    expect(result.photos).toEqual([
      {localPhotoRef: 'local-1.jpg', base64: JPEG_BASE64},
    ]);
  });

  it.each(['a.jpg', '../snapshot.json', 'constructor'])(
    'imports the photoRef %s without data as null',
    photoRef => {
      const {wallet} = mergeSections(
        {},
        {receipts: [buildReceipt({photoRef})]},
      );

      expect(wallet.receipts[0].photoRef).toBeNull();
    },
  );

  it('leaves out a photo that no imported record refers to', () => {
    const result = mergeSections(
      {receipts: [receipt]},
      {receipts: [receipt], photos},
      ['a.jpg'],
    );

    expect(result.photos).toEqual([]);
  });

  it('keeps the local photo of a receipt that was redeemed on another phone', () => {
    const redeemed = buildReceipt({
      id: receipt.id,
      photoRef: 'other.jpg',
      redeemedAt: LATER,
    });

    const {wallet} = mergeSections(
      {receipts: [receipt]},
      {receipts: [redeemed]},
      ['a.jpg'],
    );

    expect(wallet.receipts).toEqual([{...redeemed, photoRef: 'a.jpg'}]);
  });

  it('restores the photo of an unchanged receipt whose file is missing', () => {
    const result = mergeSections(
      {receipts: [receipt]},
      {receipts: [receipt], photos},
    );

    expect(result.wallet.receipts).toEqual([
      {...receipt, photoRef: 'local-1.jpg'},
    ]);
    expect(hasChanges(result)).toBe(true);
  });
});

describe('pending photos', () => {
  const pendingPhoto = buildPendingPhoto();
  const receipt = buildReceipt({id: pendingPhoto.id});
  const sections = {
    pendingPhotos: [pendingPhoto],
    photos: {'pending.jpg': JPEG_BASE64},
  };

  it('keeps an existing one', () => {
    const existing = buildPendingPhoto({
      photoRef: 'own.jpg',
      createdAt: EARLIER,
    });

    const {wallet} = mergeSections({pendingPhotos: [existing]}, sections, [
      'own.jpg',
    ]);

    expect(wallet.pendingPhotos).toEqual([existing]);
  });

  it('does not bring back one that has become a receipt', () => {
    const result = mergeSections({receipts: [receipt]}, sections);

    expect(result.wallet.pendingPhotos).toEqual([]);
    expect(hasChanges(result)).toBe(false);
  });

  it('hands the photo of a local one to the imported receipt that it became', () => {
    const {wallet} = mergeSections(
      {pendingPhotos: [pendingPhoto]},
      {receipts: [{...receipt, photoRef: 'other.jpg'}]},
      ['pending.jpg'],
    );

    expect(wallet).toMatchObject({
      pendingPhotos: [],
      receipts: [{photoRef: 'pending.jpg'}],
    });
  });
});

describe('settings', () => {
  const sections = {
    appSettings: {theme: 'dark'},
    reminderSettings: {time: '17:30'},
  };

  it('takes them into an empty wallet', () => {
    expect(mergeSections({}, sections).wallet).toMatchObject(sections);
  });

  it('keeps the current value of one that the file lacks', () => {
    const {wallet} = mergeSections({appSettings: {country: 'AT'}}, sections);

    expect(wallet.appSettings.country).toBe('AT');
  });

  it.each([
    {receipts: [buildReceipt()]},
    {stores: [buildStore()]},
    {pendingPhotos: [buildPendingPhoto()]},
  ])('leaves them out if the wallet has a record (%#)', records => {
    expect(mergeSections(records, sections).wallet).toEqual(
      buildWallet(records),
    );
  });
});
