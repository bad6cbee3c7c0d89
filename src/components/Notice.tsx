import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from './AppText';
import {ChipRow} from './ChipRow';
import {Icon, type IconName} from './Icon';

interface NoticeProps {
  message: string;
  title?: string;
  icon?: IconName;
  color?: 'secondaryText' | 'accent' | 'success' | 'warning' | 'error';
  /** The chips that offer the next step. */
  children?: ReactNode;
}

/** An icon beside a hint, a warning or an error. */
export function Notice({
  message,
  title,
  icon = 'info-outline',
  color = 'secondaryText',
  children,
}: NoticeProps): ReactNode {
  return (
    <View aria-live="polite" collapsable={false} style={styles.notice}>
      <Icon name={icon} color={color} size={20} />
      <View style={styles.content}>
        <View>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          <AppText
            variant="detail"
            color={title === undefined ? color : 'secondaryText'}>
            {message}
          </AppText>
        </View>
        {children ? <ChipRow>{children}</ChipRow> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', gap: 10},
  content: {flex: 1, gap: 10},
});
