import type {ReactNode} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {Path} from 'react-native-svg';

import {
  createSymbolPath,
  getQuietZoneModules,
  getTotalModules,
  QR_ERROR_CORRECTION_LEVEL,
  type CodeSymbol,
} from '../domain/codeSymbol';

interface CodeImageProps {
  symbol: CodeSymbol;
  /** Includes the quiet zones. */
  width: DimensionValue;
  height: number;
  isRotated?: boolean;
}

/** Draws `symbol` black on white, in every theme. */
export function CodeImage({
  symbol,
  width,
  height,
  isRotated = false,
}: CodeImageProps): ReactNode {
  const start = -getQuietZoneModules(symbol);
  const length = getTotalModules(symbol);
  const linearViewBox = isRotated
    ? [0, start, 1, length]
    : [start, 0, length, 1];
  const viewBox =
    symbol.kind === 'linear' ? linearViewBox : [start, start, length, length];

  // react-native-svg truncates a numeric size to whole dp, which would break whole-pixel modules.
  // The View therefore holds the exact size, and the drawing uses one unit per module.
  return (
    <View style={[styles.background, {width, height}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={viewBox.join(' ')}
        preserveAspectRatio="none">
        {symbol.kind === 'qr' ? (
          <QRCode
            value={symbol.text}
            size={symbol.moduleCount}
            ecl={QR_ERROR_CORRECTION_LEVEL}
          />
        ) : (
          <Path
            d={createSymbolPath(symbol.darkAreas, isRotated)}
            fill="#000000"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: {backgroundColor: '#ffffff'},
});
