import type {ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useColors} from '../../context/ThemeContext';

interface DimmingFrameProps {
  borderRadius: number;
  /** Sets the frame's size. */
  style: StyleProp<ViewStyle>;
}

/** A white frame that dims everything around it. */
export function DimmingFrame({
  borderRadius,
  style,
}: DimmingFrameProps): ReactNode {
  const colors = useColors();
  const {height: spread} = useWindowDimensions();
  // A screen-sized border, because `outline` and `boxShadow` need Android 9.
  const dimming = {
    inset: -spread,
    borderWidth: spread,
    borderRadius: spread + borderRadius,
    borderColor: colors.scrim,
  };

  return (
    <View style={style}>
      <View style={[styles.layer, dimming]} />
      <View
        style={[
          styles.layer,
          styles.line,
          {borderRadius, borderColor: colors.onFill},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Unless a view clips, iOS draws its border into a bitmap, which here would take about 100 MB.
  layer: {position: 'absolute', overflow: 'hidden'},
  line: {inset: 0, borderWidth: 3},
});
