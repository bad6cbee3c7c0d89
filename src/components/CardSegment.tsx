import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {CARD_MARGIN, CARD_RADIUS} from '../theme/metrics';

interface CardSegmentProps {
  children: ReactNode;
  isFirst?: boolean;
  isLast?: boolean;
}

/** One row of a virtualized list. Consecutive segments look like one `ListCard`. */
export function CardSegment({
  children,
  isFirst = false,
  isLast = false,
}: CardSegmentProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        {backgroundColor: colors.card, borderColor: colors.divider},
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {marginHorizontal: CARD_MARGIN, overflow: 'hidden'},
  first: {
    marginTop: CARD_MARGIN,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  divided: {borderTopWidth: 1},
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
