import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../theme/metrics';
import {AppText} from './AppText';

interface FactRowProps {
  label: string;
  value: string;
}

/** A read-only row of a `ListCard`. */
export function FactRow({label, value}: FactRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText selectable variant="bodyMedium" style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  text: {flexShrink: 1},
});
