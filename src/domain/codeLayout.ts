import type {Size} from '../types/geometry';
import {getTotalModules, type CodeSymbol} from './codeSymbol';

const MAX_LINEAR_MODULE_DP = 4;
const MAX_MATRIX_MODULE_DP = 12;
const MIN_UPRIGHT_MODULE_DP = 1.5;
const MAX_BAR_LENGTH_DP = 210;
const SMALLER_SCALE = 0.67;

interface CodeLayoutOptions {
  /** The space for the code, in dp. */
  bounds: Size;
  pixelRatio: number;
  /** The orientation that the user chose for a linear code, or null for the automatic one. */
  isRotationRequested: boolean | null;
  isSmaller: boolean;
}

/** The size is in dp and includes the quiet zones. */
export interface CodeLayout extends Size {
  isRotated: boolean;
}

function fitModulePixels(
  symbol: CodeSymbol,
  lengthDp: number,
  pixelRatio: number,
): number {
  const maxModuleDp =
    symbol.kind === 'linear' ? MAX_LINEAR_MODULE_DP : MAX_MATRIX_MODULE_DP;
  return Math.floor(
    Math.min(lengthDp / getTotalModules(symbol), maxModuleDp) * pixelRatio,
  );
}

function shouldRotate(
  symbol: CodeSymbol,
  {bounds, pixelRatio, isRotationRequested}: CodeLayoutOptions,
): boolean {
  const uprightPixels = fitModulePixels(symbol, bounds.width, pixelRatio);
  const rotatedPixels = fitModulePixels(symbol, bounds.height, pixelRatio);
  const isRotationBetter =
    uprightPixels / pixelRatio < MIN_UPRIGHT_MODULE_DP &&
    rotatedPixels > uprightPixels;
  const fitsBothWays = uprightPixels > 0 && rotatedPixels > 0;
  return fitsBothWays
    ? isRotationRequested ?? isRotationBetter
    : isRotationBetter;
}

/**
 * Sizes `symbol` so that every module is a whole number of physical pixels, because a scanner
 * misreads the uneven bars that scaling produces. Returns null if one pixel per module does not fit.
 */
export function computeCodeLayout(
  symbol: CodeSymbol,
  options: CodeLayoutOptions,
): CodeLayout | null {
  const {bounds, pixelRatio, isSmaller} = options;
  const isLinear = symbol.kind === 'linear';
  const isRotated = isLinear && shouldRotate(symbol, options);
  const [mainAxisDp, crossAxisDp] = isRotated
    ? [bounds.height, bounds.width]
    : [bounds.width, bounds.height];
  const scale = isSmaller ? SMALLER_SCALE : 1;
  const availableDp = isLinear ? mainAxisDp : Math.min(mainAxisDp, crossAxisDp);
  const modulePixels = Math.round(
    fitModulePixels(symbol, availableDp, pixelRatio) * scale,
  );
  if (modulePixels === 0) {
    return null;
  }
  const codeLength = (modulePixels * getTotalModules(symbol)) / pixelRatio;
  const barLength = isLinear
    ? Math.floor(Math.min(MAX_BAR_LENGTH_DP, crossAxisDp) * scale)
    : codeLength;
  const [width, height] = isRotated
    ? [barLength, codeLength]
    : [codeLength, barLength];
  return {width, height, isRotated};
}
