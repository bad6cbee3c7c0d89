import {useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';

import {computeCodeLayout, type CodeLayout} from '../../domain/codeLayout';
import {encodeSymbol, type CodeSymbol} from '../../domain/codeSymbol';
import type {Size} from '../../types/geometry';
import type {ReceiptCode} from '../../types/receipt';

export interface CodeDrawing {
  /** Null without a code, and for a code that cannot be drawn exactly within the bounds. */
  drawing: {symbol: CodeSymbol; layout: CodeLayout} | null;
  isSmaller: boolean;
  toggleRotation(): void;
  toggleSize(): void;
}

/** The two toggles carry over to the next receipt, because the same scanner reads it. */
export function useCodeDrawing(
  receiptCode: ReceiptCode | null,
  bounds: Size,
): CodeDrawing {
  const {scale: pixelRatio} = useWindowDimensions();
  const [isRotationRequested, setIsRotationRequested] = useState<
    boolean | null
  >(null);
  const [isSmaller, setIsSmaller] = useState(false);
  const symbol = useMemo(
    () => receiptCode && encodeSymbol(receiptCode),
    [receiptCode],
  );
  const layout =
    symbol &&
    computeCodeLayout(symbol, {
      bounds,
      pixelRatio,
      isRotationRequested,
      isSmaller,
    });

  return {
    drawing: symbol && layout && {symbol, layout},
    isSmaller,
    toggleRotation: () => setIsRotationRequested(!layout?.isRotated),
    toggleSize: () => setIsSmaller(!isSmaller),
  };
}
