import type {ReactNode} from 'react';
import {Circle, Ellipse, G, Path, Polyline} from 'react-native-svg';

import {useColors} from '../../context/ThemeContext';
import {getContrastingColor} from '../../theme/storeColors';

// The tip is at the origin.
const PIN_PATH =
  'M0 0C-4 -8 -15 -16 -15 -26A15 15 0 0 1 15 -26C15 -16 4 -8 0 0Z';
const SHADED_RING_COUNT = 3;

interface Point {
  x: number;
  y: number;
}

interface DistanceRingsProps {
  center: Point;
  spacing: number;
  maxRadius: number;
  color: string;
}

export function DistanceRings({
  center,
  spacing,
  maxRadius,
  color,
}: DistanceRingsProps): ReactNode {
  return Array.from({length: Math.floor(maxRadius / spacing)}, (_, index) => (
    <Circle
      key={index}
      cx={center.x}
      cy={center.y}
      r={(index + 1) * spacing}
      fill={index < SHADED_RING_COUNT ? color : 'none'}
      fillOpacity={0.12}
      stroke={color}
      strokeOpacity={0.55}
    />
  ));
}

export function RouteLine({points}: {points: Point[]}): ReactNode {
  const colors = useColors();
  const pointList = points
    .map(({x, y}) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
  return (
    <G
      testID="route-line"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Polyline points={pointList} stroke={colors.card} strokeWidth={9} />
      <Polyline points={pointList} stroke={colors.accent} strokeWidth={5} />
    </G>
  );
}

export function PositionDot({x, y}: Point): ReactNode {
  const colors = useColors();
  return (
    <G testID="position-dot" transform={`translate(${x} ${y})`}>
      <Circle r={20} fill={colors.accent} fillOpacity={0.2} />
      <Circle
        r={8}
        fill={colors.primary}
        stroke={colors.onFill}
        strokeWidth={3}
      />
    </G>
  );
}

export function StorePin({
  x,
  y,
  colorHex,
}: Point & {colorHex: string}): ReactNode {
  const colors = useColors();
  return (
    <G testID="store-pin" transform={`translate(${x} ${y})`}>
      <Ellipse rx={8} ry={3} fill={colors.scrim} fillOpacity={0.4} />
      <Path
        d={PIN_PATH}
        fill={colorHex}
        stroke={colors.onFill}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cy={-26} r={5.5} fill={getContrastingColor(colorHex)} />
    </G>
  );
}
