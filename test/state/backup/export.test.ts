import {buildPendingPhoto} from '../../domain/backup/backupBuilders';
import {exportWallet} from '../../../src/state/backup/exportThunks';
import {JPEG_BASE64} from '../../fakes/fakePhotoFiles';
import {buildReceipt, buildStore, NOW} from '../../support/builders';
import {injectFailure, launchStateWith} from '../persistence/launchState';
import {exportText, previewText} from './backupFlows';

it('writes version 1, without device settings and the photos of redeemed receipts', async () => {
  const records = {
    receipts: [
      buildReceipt({photoRef: 'open.jpg'}),
      buildReceipt({photoRef: 'redeemed.jpg', redeemedAt: NOW}),
    ],
    stores: [buildStore()],
    pendingPhotos: [buildPendingPhoto()],
  };
  const state = await launchStateWith(records, [
    'open.jpg',
    'redeemed.jpg',
    'pending.jpg',
  ]);

  const {text} = await exportText(state);

  expect(JSON.parse(text)).toEqual({
    app: 'bonparat',
    version: 1,
    exportedAt: NOW,
    ...records,
    reminderSettings: {
      enabled: false,
      weekdays: [6],
      time: '09:00',
      isOfferDismissed: false,
    },
    appSettings: {theme: 'system', language: 'system', country: 'DE'},
    photos: {'open.jpg': JPEG_BASE64, 'pending.jpg': JPEG_BASE64},
  });
});

it('names the file after the local date', async () => {
  jest.setSystemTime(new Date('2026-12-31T23:30:00Z'));

  const {fileName} = await exportText(await launchStateWith({}));

  expect(fileName).toBe('bonparat-export-2027-01-01.json');
});

it('exports the receipt of a photo that cannot be read, and reports the photo', async () => {
  const state = await launchStateWith(
    {receipts: [buildReceipt({photoRef: 'a.jpg'})]},
    ['a.jpg'],
  );
  injectFailure(state.services.photoFiles, 'readPhotoBase64');

  const {report} = await exportText(state);

  expect(report).toMatchObject({
    receiptCount: 1,
    photoCount: 0,
    missingPhotoCount: 1,
  });
});

it('stays importable by leaving out the photo of a receipt that has a code', async () => {
  const state = await launchStateWith({
    receipts: [
      buildReceipt({photoRef: 'code.jpg', code: '123'}),
      buildReceipt({photoRef: 'no-code.jpg'}),
    ],
    pendingPhotos: [buildPendingPhoto()],
  });
  jest
    .spyOn(state.services.photoFiles, 'readPhotoBase64')
    .mockResolvedValue(JPEG_BASE64 + 'A'.repeat(14_000_000));

  const {report, text} = await exportText(state);
  const {backup} = await previewText(state, text);

  expect(report.excessPhotoCount).toBe(1);
  expect([...backup.photos.keys()]).toEqual(['pending.jpg', 'no-code.jpg']);
});

it('opens no dialog after a cancellation', async () => {
  const {dispatch, services} = await launchStateWith({});

  expect(await dispatch(exportWallet(AbortSignal.abort()))).toBeNull();
  expect(services.documents.saveJsonDocument).not.toHaveBeenCalled();
});
