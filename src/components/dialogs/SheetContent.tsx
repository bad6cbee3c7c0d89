import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../../context/ThemeContext';
import {CARD_MARGIN, CARD_PADDING} from '../../theme/metrics';
import {AppText} from '../AppText';

export interface SheetContentProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Stays visible when the content scrolls. */
  buttons: ReactNode;
  onDismiss(): void;
}

/** The panel of a bottom sheet. */
export function SheetContent({
  title,
  message,
  children,
  buttons,
  onDismiss,
}: SheetContentProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onDismiss}
      style={[
        styles.panel,
        {
          backgroundColor: colors.card,
          marginTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText">{message}</AppText>
          )}
        </View>
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    overflow: 'hidden',
  },
  texts: {
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingTop: 22,
    paddingBottom: 10,
  },
  buttons: {
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: CARD_MARGIN,
  },
});
