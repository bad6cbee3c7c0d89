export type ReportProgress = (message: string) => void;

const ITEMS_PER_REPORT = 500_000;

/** Returns a function to call once for each item; it reports the running count at intervals. */
export function createProgressCounter(
  label: string,
  reportProgress: ReportProgress,
): () => void {
  let itemCount = 0;
  reportProgress(label);
  return () => {
    itemCount += 1;
    if (itemCount % ITEMS_PER_REPORT === 0) {
      reportProgress(`${label}: ${itemCount.toLocaleString('en')}`);
    }
  };
}
