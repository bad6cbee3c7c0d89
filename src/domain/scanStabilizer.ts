import type {ScannerRead} from '../types/scanner';
import {groupBy} from '../utils/groupBy';

// ML Kit sometimes misreads ITF and Code 128 in a single frame. Matrix codes wait as long,
// so that an advertising QR code cannot win against the barcode beside it.
const REQUIRED_READ_COUNT = 3;
/** While a second code is being confirmed, the first one waits until it has this many reads. */
const MAX_READ_COUNT = 8;
const WINDOW_FRAME_COUNT = 30;
const RECENT_FRAME_COUNT = 3;

interface ScanStabilizer {
  /** Returns the reads that are confirmed with this frame: usually none, and several for a choice. */
  addFrame(reads: ScannerRead[]): ScannerRead[];
}

function getReadKey({format, rawValue}: ScannerRead): string {
  return `${format}:${rawValue}`;
}

/** Turns camera frames into confirmed reads. A confirmed read is ignored until it has left the frame. */
export function createScanStabilizer(): ScanStabilizer {
  let frames: ScannerRead[][] = [];
  let ignoredKeys: string[] = [];

  return {
    addFrame(reads) {
      frames = [...frames, reads].slice(-WINDOW_FRAME_COUNT);
      const readsByKey = groupBy(frames.flat(), getReadKey);
      ignoredKeys = ignoredKeys.filter(key => readsByKey.has(key));

      const recentKeys = frames
        .slice(-RECENT_FRAME_COUNT)
        .flat()
        .map(getReadKey);
      const candidates = [...readsByKey]
        .filter(
          ([key]) => recentKeys.includes(key) && !ignoredKeys.includes(key),
        )
        .map(([, equalReads]) => ({
          read: equalReads[0],
          readCount: equalReads.length,
        }));
      const confirmed = candidates.filter(
        ({readCount}) => readCount >= REQUIRED_READ_COUNT,
      );
      const isWaiting =
        confirmed.length < candidates.length &&
        confirmed.every(({readCount}) => readCount < MAX_READ_COUNT);
      if (isWaiting) {
        return [];
      }

      const confirmedReads = confirmed.map(({read}) => read);
      ignoredKeys.push(...confirmedReads.map(getReadKey));
      return confirmedReads;
    },
  };
}
