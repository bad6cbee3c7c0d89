import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {StatusBar} from 'react-native';

import {useScheme} from '../context/ThemeContext';
import type {ColorScheme} from '../theme/colors';
import {createNavigationTheme} from '../theme/libraryThemes';
import type {RootStackParamList} from '../types/navigation';
import {RootStack} from './RootStack';
import {useReminderTap} from './useReminderTap';

function hasLightTopBar(
  routeName: string | undefined,
  scheme: ColorScheme,
): boolean {
  const followsScheme = routeName === 'Tabs' || routeName === 'AddSheet';
  return followsScheme ? scheme === 'light' : routeName === 'Redeem';
}

export function RootNavigator(): ReactNode {
  const scheme = useScheme();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [routeName, setRouteName] = useState<string | undefined>('Tabs');

  useReminderTap(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onStateChange={state => setRouteName(state?.routes.at(-1)?.name)}>
      <StatusBar
        barStyle={
          hasLightTopBar(routeName, scheme) ? 'dark-content' : 'light-content'
        }
      />
      <RootStack />
    </NavigationContainer>
  );
}
