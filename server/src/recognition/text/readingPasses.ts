export interface ReadingPass {
  /** The area in pixels at which the whole photo is searched for text. */
  detectionArea: number;
  /** A median line height below this, in detector pixels, triggers a closer detection. */
  minLineHeight: number;
  /** Finds faded print, but also the print on the back of the paper. */
  enhancesContrast: boolean;
  /** The mean character width in recognizer pixels. Time grows with it; too little drops characters. */
  characterWidth: number;
}

export const FAST_PASS: ReadingPass = {
  detectionArea: 448 ** 2,
  minLineHeight: 14,
  enhancesContrast: false,
  characterWidth: 14,
};

export const THOROUGH_PASS: ReadingPass = {
  detectionArea: 672 ** 2,
  minLineHeight: 26,
  enhancesContrast: true,
  characterWidth: 22,
};
