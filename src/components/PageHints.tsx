import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface PageHintsProps {
  children: ReactNode;
}

/** Lays out `Notice`s on the page, below a card. */
export function PageHints({children}: PageHintsProps): ReactNode {
  return <View style={styles.hints}>{children}</View>;
}

const styles = StyleSheet.create({
  hints: {gap: 10, paddingHorizontal: 20, paddingTop: 14},
});
