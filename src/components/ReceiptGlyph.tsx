import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';

// The shapes of assets/icon.svg.
const PAPER_PATH =
  'M28 12h40a6 6 0 0 1 6 6v66l-8.7-6-8.6 6-8.7-6-8.7 6-8.6-6-8.7 6V18a6 6 0 0 1 6-6z';
const BOTTLE_PATH =
  'M44 20h8v4h-8zM44.5 26h7c0 6 6.5 8 6.5 15v25a4 4 0 0 1-4 4H42a4 4 0 0 1-4-4V41c0-7 6.5-9 6.5-15z';
const BARS_PATH =
  'M41.5 47h2v14h-2zM45 47h1v14h-1zM47.5 47h2.5v14h-2.5zM51.2 47h1v14h-1zM53.3 47h1.4v14h-1.4z';

interface ReceiptGlyphProps {
  size: number;
  paperColor: string;
  bottleColor: string;
}

/** The app icon's motif without its background. */
export function ReceiptGlyph({
  size,
  paperColor,
  bottleColor,
}: ReceiptGlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Path d={PAPER_PATH} fill={paperColor} />
      <Path d={BOTTLE_PATH} fill={bottleColor} />
      <Path d={BARS_PATH} fill={paperColor} />
    </Svg>
  );
}
