import {parseBackup} from '../../../src/domain/backup/parseBackup';
import {NOW} from '../../support/builders';

/** Returns the smallest valid export, extended by `sections`. */
export function buildBackupText(sections = {}) {
  return JSON.stringify({
    app: 'bonparat',
    version: 1,
    receipts: [],
    ...sections,
  });
}

/** Gives the photos the local names `local-1.jpg`, `local-2.jpg` and so on. */
export function parseBackupText(text) {
  let photoCount = 0;
  return parseBackup(text, () => `local-${++photoCount}.jpg`);
}

export function buildBackup(sections) {
  return parseBackupText(buildBackupText(sections));
}

export function buildPendingPhoto(overrides = {}) {
  return {id: 'pending', photoRef: 'pending.jpg', createdAt: NOW, ...overrides};
}
