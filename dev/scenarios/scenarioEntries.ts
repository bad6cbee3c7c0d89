import {STORAGE_KEY} from '../../src/state/persistence/storedWallet';
import {serializeWallet} from '../../test/support/builders';
import {SAMPLE_PHOTO_URIS} from '../samples';
import {imageStandIn} from '../standIns/images';
import {PHOTO_DIRECTORY} from '../standIns/photoFiles';
import {STORAGE_DIRECTORY} from '../standIns/storage';
import {createSampleRecords, SAMPLE_PHOTO_REF} from './sampleRecords';

const SCENARIOS: Record<
  string,
  {receiptCount: number; dayCount: number} | undefined
> = {
  sample: {receiptCount: 84, dayCount: 548},
  large: {receiptCount: 3000, dayCount: 7000},
};

/** Returns the content of the preview's disk for the scenario `name`. */
export async function createScenarioEntries(
  name: string,
): Promise<Record<string, string>> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(
        ', ',
      )}, received ${name}`,
    );
  }
  const photo = await imageStandIn.normalizeImage(SAMPLE_PHOTO_URIS.QR);
  return {
    [STORAGE_DIRECTORY + STORAGE_KEY]: serializeWallet(
      createSampleRecords(scenario.receiptCount, scenario.dayCount, new Date()),
    ),
    [PHOTO_DIRECTORY + SAMPLE_PHOTO_REF]: photo.uri,
  };
}
