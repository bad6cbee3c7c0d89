import {useEffect, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {SectionCard} from './SectionCard';

const TONE_COLORS = {
  neutral: {background: 'tint', content: 'accent'},
  success: {background: 'successFill', content: 'onFill'},
  warning: {background: 'warningTint', content: 'warning'},
} as const;
// Grows with the font scale, so that large text moves below the icon.
const MIN_TEXT_WIDTH = 160;

interface IntroCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: keyof typeof TONE_COLORS;
  children?: ReactNode;
}

/** An icon and a heading that introduce the cards below, or report an outcome. */
export function IntroCard({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: IntroCardProps): ReactNode {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const {background, content} = TONE_COLORS[tone];

  // A screen reader would otherwise miss an outcome that replaces the focused control.
  useEffect(() => {
    if (tone !== 'neutral') {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title, tone]);

  return (
    <SectionCard>
      <View style={styles.header}>
        <View style={[styles.icon, {backgroundColor: colors[background]}]}>
          <Icon name={icon} color={content} size={26} />
        </View>
        <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="secondaryText">{message}</AppText>
          )}
        </View>
      </View>
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', gap: 14},
  icon: {
    width: 48,
    height: 48,
    borderRadius: 24,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: {flexGrow: 1, flexShrink: 1, gap: 4, justifyContent: 'center'},
});
