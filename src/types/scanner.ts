import type {CodeFormat} from '@bonparat/contract';

/** One code in one camera frame, exactly as the decoder reports it. */
export interface ScannerRead {
  format: CodeFormat | 'upcA';
  /** Null for a payload that is not UTF-8. GS1-128 keeps its `]C1` prefix here. */
  rawValue: string | null;
}
