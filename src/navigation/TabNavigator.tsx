import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {displayName} from '../../app.json';
import {Icon, type IconName} from '../components/Icon';
import {IconButton} from '../components/IconButton';
import {useColors} from '../context/ThemeContext';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {StoresScreen} from '../screens/stores/StoresScreen';
import {WalletScreen} from '../screens/wallet/WalletScreen';
import {FONTS, TEXT_STYLES} from '../theme/typography';
import type {RootScreenProps, TabParamList} from '../types/navigation';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} color={focused ? 'accent' : 'secondaryText'} />
    ),
  };
}

export function TabNavigator({navigation}: RootScreenProps<'Tabs'>): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerTitleAlign: 'left',
        headerTintColor: colors.accent,
        headerTitleStyle: TEXT_STYLES.screenTitle,
        headerRightContainerStyle: styles.headerRight,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingHorizontal: 8,
        },
      }}>
      <Tab.Screen
        name="Wallet"
        component={WalletScreen}
        options={{
          ...createTabOptions(
            t('common.tabs.wallet'),
            'account-balance-wallet',
          ),
          headerTitle: displayName,
          headerRight: () => (
            <IconButton
              icon="notifications-none"
              label={t('reminders.title')}
              onPress={() => navigation.navigate('Reminders')}
            />
          ),
        }}
      />
      <Tab.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('common.tabs.history'), 'bar-chart')}
      />
      <Tab.Screen
        name="Stores"
        component={StoresScreen}
        options={createTabOptions(t('common.tabs.stores'), 'storefront')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  headerRight: {paddingRight: 4},
  // "Einstellungen" needs the tab's padding too on a 320 dp screen.
  label: {
    fontFamily: FONTS.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: -0.2,
    marginHorizontal: -10,
    maxWidth: '140%',
  },
});
