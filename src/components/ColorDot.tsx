import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ColorDotProps {
  colorHex: string;
}

export function ColorDot({colorHex}: ColorDotProps): ReactNode {
  return <View style={[styles.dot, {backgroundColor: colorHex}]} />;
}

const styles = StyleSheet.create({
  dot: {width: 10, height: 10, borderRadius: 5},
});
