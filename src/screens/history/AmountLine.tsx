import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useFormatters} from '../../i18n/useFormatters';
import type {ColorName} from '../../theme/colors';

interface AmountLineProps {
  children: ReactNode;
  amountCents: number;
  color?: ColorName;
  /** At a font scale of 1. */
  minTextWidth?: number;
}

/** Text with a right-aligned amount, which moves to its own line when it would squeeze the text. */
export function AmountLine({
  children,
  amountCents,
  color,
  minTextWidth = 140,
}: AmountLineProps): ReactNode {
  const {formatAmount} = useFormatters();
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.texts, {flexBasis: minTextWidth * fontScale}]}>
        {children}
      </View>
      <AppText variant="amount" color={color}>
        {formatAmount(amountCents)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  texts: {flexGrow: 1, flexShrink: 1},
});
