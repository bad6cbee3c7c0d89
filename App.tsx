import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ServicesContext} from './src/context/ServicesContext';
import {AppShell} from './src/navigation/AppShell';
import {WalletGate} from './src/screens/recovery/WalletGate';
import type {Services} from './src/services/Services';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <WalletGate>
            <AppShell />
          </WalletGate>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
