import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ReceiptGlyph} from '../../components/ReceiptGlyph';
import {useColors} from '../../context/ThemeContext';
import type {ReminderContent} from '../../domain/reminderTriggers';
import {CARD_RADIUS, INPUT_RADIUS} from '../../theme/metrics';
import {useHasLargeText} from './useHasLargeText';

const APP_ICON_SIZE = 40;

interface NotificationPreviewProps {
  content: ReminderContent;
  time: string;
}

export function NotificationPreview({
  content,
  time,
}: NotificationPreviewProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();

  return (
    <View accessible style={[styles.preview, {backgroundColor: colors.input}]}>
      {!hasLargeText && (
        <View style={[styles.appIcon, {backgroundColor: colors.primary}]}>
          <ReceiptGlyph
            size={APP_ICON_SIZE}
            paperColor={colors.onFill}
            bottleColor={colors.primary}
          />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {content.title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {time}
          </AppText>
        </View>
        <AppText>{content.body}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderRadius: CARD_RADIUS,
  },
  appIcon: {borderRadius: INPUT_RADIUS},
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'baseline', gap: 8},
  title: {flex: 1},
});
