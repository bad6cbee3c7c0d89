import {useEffect, useState, type ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 500;

interface DoubleTapGuardProps {
  /** Changes when `children` become different controls. */
  contentKey: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the second touch of a double tap from pressing a control that the first one brought up. */
export function DoubleTapGuard({
  contentKey,
  children,
  style,
}: DoubleTapGuardProps): ReactNode {
  const [enabledKey, setEnabledKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setEnabledKey(contentKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <View
      pointerEvents={enabledKey === contentKey ? 'auto' : 'none'}
      style={style}>
      {children}
    </View>
  );
}
