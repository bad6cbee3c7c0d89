import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ReactNode} from 'react';

import {useColors} from '../context/ThemeContext';
import type {ColorName} from '../theme/colors';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  color = 'accent',
  size = 24,
}: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialIcons aria-hidden name={name} color={colors[color]} size={size} />
  );
}
