import type {PendingPhoto, Receipt} from '../../types/receipt';
import type {Wallet} from '../../types/wallet';
import {collectPhotoRefs, hasRecords} from '../wallet';
import type {Backup, BackupPhoto} from './parseBackup';

export interface ImportCounts {
  newReceipts: number;
  updatedReceipts: number;
  unchangedReceipts: number;
  newStores: number;
  newPhotos: number;
}

export interface MergeResult {
  wallet: Wallet;
  /** The files that must exist before `wallet` is stored. */
  photos: BackupPhoto[];
  counts: ImportCounts;
  includesSettings: boolean;
}

function indexById<Item extends {id: string}>(
  items: Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

function appendNewRecords<Item extends {id: string}>(
  existingItems: Item[],
  importedItems: Item[],
): Item[] {
  const existingById = indexById(existingItems);
  return [
    ...existingItems,
    ...importedItems.filter(({id}) => !existingById.has(id)),
  ];
}

/** Maps the id of each record whose photo is in `backup` to that photo's local name. */
function indexImportedPhotoRefs(backup: Backup): Map<string, string> {
  const photoRefById = new Map<string, string>();
  for (const {id, photoRef} of [...backup.pendingPhotos, ...backup.receipts]) {
    const photo = photoRef === null ? undefined : backup.photos.get(photoRef);
    if (photo) {
      photoRefById.set(id, photo.localPhotoRef);
    }
  }
  return photoRefById;
}

/** Returns the receipts of `backup` that are new or were updated later, with local references. */
function selectNewerReceipts(
  wallet: Wallet,
  backup: Backup,
  importedPhotoRefById: ReadonlyMap<string, string>,
): Receipt[] {
  const receiptById = indexById(wallet.receipts);
  const pendingPhotoById = indexById(wallet.pendingPhotos);
  const storeById = indexById([...wallet.stores, ...backup.stores]);

  // An export omits the photos of redeemed receipts, which must not delete the local ones.
  const findPhotoRef = (id: string): string | null =>
    importedPhotoRefById.get(id) ??
    (receiptById.get(id) ?? pendingPhotoById.get(id))?.photoRef ??
    null;

  // Deleting a store clears `storeId` without changing `updatedAt`, which an earlier export undoes.
  const isNewer = ({id, updatedAt, storeId}: Receipt): boolean => {
    const existing = receiptById.get(id);
    return updatedAt === existing?.updatedAt
      ? existing.storeId === null && storeById.has(storeId ?? '')
      : updatedAt > (existing?.updatedAt ?? '');
  };

  return backup.receipts.filter(isNewer).map(receipt => ({
    ...receipt,
    storeId: storeById.has(receipt.storeId ?? '') ? receipt.storeId : null,
    photoRef: receipt.photoRef === null ? null : findPhotoRef(receipt.id),
  }));
}

/** Merges by id, as docs/data-format.md describes. `localPhotoRefs` names the files on this device. */
export function mergeBackup(
  wallet: Wallet,
  backup: Backup,
  localPhotoRefs: ReadonlySet<string>,
): MergeResult {
  const importedPhotoRefById = indexImportedPhotoRefs(backup);

  const attachImportedPhoto = <Item extends Receipt | PendingPhoto>(
    record: Item,
  ): Item => ({
    ...record,
    photoRef: importedPhotoRefById.get(record.id) ?? record.photoRef,
  });
  // Android's cloud backup restores the records without their photos.
  const restoreMissingPhoto = <Item extends Receipt | PendingPhoto>(
    record: Item,
  ): Item =>
    record.photoRef === null || localPhotoRefs.has(record.photoRef)
      ? record
      : attachImportedPhoto(record);

  const newerReceipts = selectNewerReceipts(
    wallet,
    backup,
    importedPhotoRefById,
  );
  const receiptById = indexById([
    ...wallet.receipts.map(restoreMissingPhoto),
    ...newerReceipts,
  ]);
  const receipts = [...receiptById.values()];
  const stores = appendNewRecords(wallet.stores, backup.stores);
  // A pending photo becomes the receipt with the same id.
  const pendingPhotos = appendNewRecords(
    wallet.pendingPhotos.map(restoreMissingPhoto),
    backup.pendingPhotos.map(attachImportedPhoto),
  ).filter(({id}) => !receiptById.has(id));

  const photoRefs = collectPhotoRefs([...receipts, ...pendingPhotos]);
  const photos = [...backup.photos.values()].filter(({localPhotoRef}) =>
    photoRefs.has(localPhotoRef),
  );
  const {reminderSettings = {}, appSettings = {}} = hasRecords(wallet)
    ? {}
    : backup;
  const newReceiptCount = receipts.length - wallet.receipts.length;

  return {
    wallet: {
      receipts,
      stores,
      pendingPhotos,
      reminderSettings: {...wallet.reminderSettings, ...reminderSettings},
      appSettings: {...wallet.appSettings, ...appSettings},
    },
    photos,
    counts: {
      newReceipts: newReceiptCount,
      updatedReceipts: newerReceipts.length - newReceiptCount,
      unchangedReceipts: backup.receipts.length - newerReceipts.length,
      newStores: stores.length - wallet.stores.length,
      newPhotos: photos.length,
    },
    includesSettings:
      Object.keys({...reminderSettings, ...appSettings}).length > 0,
  };
}

export function hasChanges({
  counts: {newReceipts, updatedReceipts, newStores, newPhotos},
  includesSettings,
}: Pick<MergeResult, 'counts' | 'includesSettings'>): boolean {
  return (
    includesSettings ||
    newReceipts + updatedReceipts + newStores + newPhotos > 0
  );
}
