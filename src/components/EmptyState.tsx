import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {ButtonRow} from './ButtonRow';
import {Icon, type IconName} from './Icon';
import {ReceiptGlyph} from './ReceiptGlyph';
import {SectionCard} from './SectionCard';

const SHORT_SCREEN_HEIGHT = 680;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the app's motif. */
  icon?: IconName;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** A card for an empty list or a failure. */
export function EmptyState({
  title,
  message,
  icon,
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  // On a short screen, the buttons need the height more.
  const size = useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 72 : 128;
  return (
    <SectionCard>
      <View
        style={[
          styles.illustration,
          {width: size, height: size, backgroundColor: colors.tint},
        ]}>
        {icon ? (
          <Icon name={icon} size={size / 2} />
        ) : (
          <ReceiptGlyph
            size={size * 0.75}
            paperColor={colors.onFill}
            bottleColor={colors.primary}
          />
        )}
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children !== undefined && <ButtonRow>{children}</ButtonRow>}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  illustration: {
    borderRadius: 64,
    marginTop: 16,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {gap: 6, paddingHorizontal: 8, paddingBottom: 8},
});
