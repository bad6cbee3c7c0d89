import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ButtonRowProps {
  children: ReactNode;
}

/** Spreads buttons over the full width, and stacks them when their titles do not fit side by side. */
export function ButtonRow({children}: ButtonRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 10, alignSelf: 'stretch'},
  cell: {flexGrow: 1, flexShrink: 1},
});
