import type {Box} from '../image/geometry';

/** A run of text without a wide gap. */
export interface TextLine {
  text: string;
  /** The mean probability of the characters. */
  confidence: number;
  /** The probability of the least certain digit, or 1 without digits. */
  digitConfidence: number;
  box: Box;
}

/** The lines that share a baseline, from left to right. */
export interface TextRow {
  /** The lines' texts, separated by two spaces. */
  text: string;
  lines: TextLine[];
}
