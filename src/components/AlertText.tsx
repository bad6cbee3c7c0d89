import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo, type StyleProp, type TextStyle} from 'react-native';

import type {ColorName} from '../theme/colors';
import {AppText} from './AppText';

interface AlertTextProps {
  message: string;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** An error that screen readers speak when it appears. iOS has no live regions, so it is announced. */
export function AlertText({
  message,
  color = 'error',
  style,
}: AlertTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="detail" color={color} style={style}>
      {message}
    </AppText>
  );
}
