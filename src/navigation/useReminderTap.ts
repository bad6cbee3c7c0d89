import {
  StackActions,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {showToast} from '../components/Toast';
import {useServices} from '../context/ServicesContext';
import type {RootStackParamList} from '../types/navigation';

/** Screens that hold unsaved input, such as a scanned code, even before anything is typed. */
const FORM_ROUTE_NAMES: string[] = [
  'ReceiptForm',
  'StoreForm',
  'PhotoCrop',
] satisfies (keyof RootStackParamList)[];

/** Opens the Wallet when a reminder is tapped. An open form stays, with a toast that offers the Wallet. */
export function useReminderTap(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
): void {
  const {t} = useTranslation();
  const {notifications} = useServices();

  useEffect(() => {
    function openWallet(): void {
      navigationRef.dispatch(StackActions.popTo('Tabs', {screen: 'Wallet'}));
    }

    return notifications.addPressListener(() => {
      // A cold start needs no navigation, because the Wallet is the initial screen.
      if (!navigationRef.isReady()) {
        return;
      }
      const routes = navigationRef.getRootState()?.routes ?? [];
      if (routes.some(({name}) => FORM_ROUTE_NAMES.includes(name))) {
        showToast({
          message: t('reminders.openForm.message'),
          action: {
            title: t('reminders.openForm.openWallet'),
            onPress: openWallet,
          },
        });
      } else {
        openWallet();
      }
    });
  }, [navigationRef, notifications, t]);
}
