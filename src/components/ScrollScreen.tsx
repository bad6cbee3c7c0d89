import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '../context/ThemeContext';
import {CARD_MARGIN} from '../theme/metrics';

interface ScrollScreenProps {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

export function ScrollScreen({children, footer}: ScrollScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const bottomPadding = {paddingBottom: bottomInset + CARD_MARGIN};

  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset therefore gives back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - bottomInset}
      style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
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
