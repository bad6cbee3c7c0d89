import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useColors} from '../../context/ThemeContext';

const MAX_SEGMENT_COUNT = 12;

interface StepProgressProps {
  index: number;
  stepCount: number;
}

/** Decorative: the title states the same step. */
export function StepProgress({index, stepCount}: StepProgressProps): ReactNode {
  const colors = useColors();
  const segmentCount = Math.min(stepCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil(((index + 1) * segmentCount) / stepCount);
  return (
    <View style={styles.track}>
      {Array.from({length: segmentCount}, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[
            styles.segment,
            {
              backgroundColor:
                segmentIndex < filledCount ? colors.primary : colors.divider,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', gap: 4, paddingHorizontal: 16},
  segment: {flex: 1, height: 4, borderRadius: 2},
});
