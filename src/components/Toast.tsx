import type {ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageComponentProps,
  type MessageOptions,
} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../context/ThemeContext';
import {
  CARD_MARGIN,
  CARD_PADDING,
  CARD_RADIUS,
  TOUCH_TARGET,
} from '../theme/metrics';
import {AppText} from './AppText';
import {Chip} from './Chip';

const TOAST_DURATION_MS = 5000;
// Clears the tab bar with the add button above it, and a footer of two stacked buttons.
const BOTTOM_OFFSET = 144;

interface ToastOptions extends Pick<MessageOptions, 'message'> {
  isError?: boolean;
  action?: {title: string; onPress(): void};
}

export function showToast(options: ToastOptions): void {
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  hideMessage();
}

function Toast(props: MessageComponentProps): ReactNode {
  const {message, isError, action}: ToastOptions = props.message;
  const colors = useColors();
  return (
    <View
      style={[
        styles.toast,
        {backgroundColor: isError ? colors.errorFill : colors.neutralFill},
      ]}>
      <AppText variant="bodyMedium" color="onFill" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Chip
          title={action.title}
          variant="onFill"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position={{bottom: insets.bottom + BOTTOM_OFFSET}}
      duration={TOAST_DURATION_MS}
      // An interrupted fade-out would remove the toast that interrupted it.
      animated={false}
      MessageComponent={Toast}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: CARD_MARGIN,
    borderRadius: CARD_RADIUS,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  message: {flex: 1},
});
