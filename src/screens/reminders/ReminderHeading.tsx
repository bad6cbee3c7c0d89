import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useColors} from '../../context/ThemeContext';
import {useHasLargeText} from './useHasLargeText';

const CIRCLE_SIZE = 40;

interface ReminderHeadingProps {
  icon: IconName;
  title: string;
  detail: string;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function ReminderHeading({
  icon,
  title,
  detail,
  children,
}: ReminderHeadingProps): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View style={[styles.circle, {backgroundColor: colors.tint}]}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="detail" color="secondaryText">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flex: 1, gap: 2},
});
