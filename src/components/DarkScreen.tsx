import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ColorSchemeProvider, useColors} from '../context/ThemeContext';

interface DarkScreenProps {
  children: ReactNode;
  /** Fills the whole screen, and receives the touches that miss `children`. */
  background?: ReactNode;
}

/** A full-screen view on black for the camera and photos, in every theme. */
export function DarkScreen({children, background}: DarkScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <ColorSchemeProvider scheme="dark">
      <View style={[styles.screen, {backgroundColor: colors.cameraBackground}]}>
        <View style={StyleSheet.absoluteFill}>{background}</View>
        <View
          style={[
            styles.content,
            {paddingTop: insets.top, paddingBottom: insets.bottom},
          ]}>
          {children}
        </View>
      </View>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden'},
  content: {flex: 1, pointerEvents: 'box-none'},
});
