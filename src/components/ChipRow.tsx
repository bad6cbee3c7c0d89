import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  isCentered?: boolean;
}

export function ChipRow({
  children,
  isCentered = false,
}: ChipRowProps): ReactNode {
  return (
    <View style={[styles.row, isCentered && styles.centered]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  // A chip's hitSlop ends at its parent's bounds, so the row extends them without taking space.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingVertical: 6,
    marginVertical: -6,
  },
  centered: {justifyContent: 'center'},
});
