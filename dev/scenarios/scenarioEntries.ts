import {STORAGE_KEY} from '../../src/state/persistence/storedWallet';
import type {WalletRecords} from '../../src/types/wallet';
import {serializeWallet} from '../../test/support/builders';
import {SAMPLE_PHOTO_URIS} from '../samples';
import {imageStandIn} from '../standIns/images';
import {PHOTO_DIRECTORY} from '../standIns/photoFiles';
import {STORAGE_DIRECTORY} from '../standIns/storage';
import {
  createFrequentShopperRecords,
  createSampleRecords,
  SAMPLE_PHOTO_REF,
} from './sampleRecords';

const SCENARIOS: Record<string, ((now: Date) => WalletRecords) | undefined> = {
  sample: now => createSampleRecords(84, 548, now),
  large: now => createFrequentShopperRecords(3000, now),
};

/** Returns the content of the preview's disk for the scenario `name`. */
export async function createScenarioEntries(
  name: string,
): Promise<Record<string, string>> {
  const createRecords = SCENARIOS[name];
  if (!createRecords) {
    const knownNames = Object.keys(SCENARIOS).join(', ');
    throw new RangeError(
      `scenario must be one of ${knownNames}, received ${name}`,
    );
  }
  const photo = await imageStandIn.normalizeImage(SAMPLE_PHOTO_URIS.QR);
  return {
    [STORAGE_DIRECTORY + STORAGE_KEY]: serializeWallet({
      ...createRecords(new Date()),
      reminderSettings: {
        enabled: true,
        weekdays: [1, 5],
        time: '17:30',
        isOfferDismissed: true,
      },
    }),
    [PHOTO_DIRECTORY + SAMPLE_PHOTO_REF]: photo.uri,
  };
}
