import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../context/ThemeContext';
import {CARD_MARGIN} from '../theme/metrics';

interface ScrollScreenProps {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** While set, the content stays scrolled to this offset, also after the keyboard or the content resizes. */
  anchorOffset?: number | 'end';
}

export function ScrollScreen({
  children,
  footer,
  anchorOffset,
}: ScrollScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomPadding = {paddingBottom: bottomInset + CARD_MARGIN};
  const scrollRef = useRef<ScrollView>(null);

  const scrollToAnchor = useCallback(() => {
    if (anchorOffset === 'end') {
      scrollRef.current?.scrollToEnd();
    } else if (anchorOffset !== undefined) {
      scrollRef.current?.scrollTo({y: anchorOffset});
    }
  }, [anchorOffset]);

  useEffect(scrollToAnchor, [scrollToAnchor]);

  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset therefore gives back.
    // StackHeader is a sibling of this view, so its height is part of the measured position.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToAnchor}
        onContentSizeChange={scrollToAnchor}
        contentContainerStyle={
          footer ? styles.contentAboveFooter : bottomPadding
        }>
        {children}
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            bottomPadding,
            {backgroundColor: colors.card, borderColor: colors.divider},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  contentAboveFooter: {paddingBottom: CARD_MARGIN},
  footer: {padding: CARD_MARGIN, borderTopWidth: 1},
});
