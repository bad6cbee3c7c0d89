import type {ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {useColors, useScheme} from '../../context/ThemeContext';
import {CARD_MARGIN} from '../../theme/metrics';

interface StandaloneScreenProps {
  children: ReactNode;
}

/** A centered page for the states in which there is no navigator. */
export function StandaloneScreen({children}: StandaloneScreenProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.page}]}>
      <StatusBar
        barStyle={scheme === 'light' ? 'dark-content' : 'light-content'}
      />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'center', paddingBottom: CARD_MARGIN},
});
