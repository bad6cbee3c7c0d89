import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {LIMITED_FONT_SCALE} from '../../theme/typography';
import {DimmingFrame} from './DimmingFrame';

interface ViewfinderProps {
  shape: 'code' | 'receipt';
  hint: string;
}

/** A frame that dims the rest of the screen. Touches pass through it, for tap to focus. */
export function Viewfinder({shape, hint}: ViewfinderProps): ReactNode {
  return (
    <View style={styles.viewfinder}>
      <DimmingFrame borderRadius={18} style={styles[shape]} />
      <AppText
        aria-live="polite"
        variant="bodyMedium"
        color="onFill"
        isCentered
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: 28,
    pointerEvents: 'none',
  },
  code: {height: 220, flexShrink: 1},
  receipt: {flex: 1, marginHorizontal: 16},
  hint: {minHeight: 42},
});
