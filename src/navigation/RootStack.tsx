import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {PhotoCaptureScreen} from '../screens/capture/PhotoCaptureScreen';
import {PhotoCropScreen} from '../screens/capture/PhotoCropScreen';
import {ScannerScreen} from '../screens/capture/ScannerScreen';
import {PhotoViewerScreen} from '../screens/receipt/PhotoViewerScreen';
import {ReceiptDetailScreen} from '../screens/receipt/ReceiptDetailScreen';
import {ReceiptFormScreen} from '../screens/receiptForm/ReceiptFormScreen';
import {RedeemScreen} from '../screens/redeem/RedeemScreen';
import {RemindersScreen} from '../screens/reminders/RemindersScreen';
import {AboutScreen} from '../screens/settings/AboutScreen';
import {DepositGuideScreen} from '../screens/settings/DepositGuideScreen';
import {ExportDataScreen} from '../screens/settings/ExportDataScreen';
import {ImportDataScreen} from '../screens/settings/ImportDataScreen';
import {StoreFormScreen} from '../screens/stores/StoreFormScreen';
import {StoreMapScreen} from '../screens/stores/StoreMapScreen';
import {AddSheetScreen} from '../screens/wallet/AddSheetScreen';
import type {RootStackParamList} from '../types/navigation';
import {StackHeader} from './StackHeader';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function RootStackScreens(): ReactNode {
  const {t} = useTranslation();

  // Full-screen views are pushed, not presented as native modals, which would hide the toast.
  return (
    <Stack.Navigator
      // iOS 26 otherwise goes back on any swipe to the right, also on a photo or a map.
      screenOptions={{fullScreenGestureEnabled: false}}>
      <Stack.Group screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="AddSheet"
          component={AddSheetScreen}
          options={{presentation: 'transparentModal', animation: 'fade'}}
        />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen
          name="PhotoCrop"
          component={PhotoCropScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Redeem" component={RedeemScreen} />
      </Stack.Group>
      <Stack.Group
        screenOptions={{header: props => <StackHeader {...props} />}}>
        <Stack.Screen
          name="ReceiptForm"
          component={ReceiptFormScreen}
          options={({route}) => ({
            title:
              route.params.origin.kind === 'edit'
                ? t('receiptForm.editTitle')
                : t('receiptForm.newTitle'),
          })}
        />
        <Stack.Screen
          name="ReceiptDetail"
          component={ReceiptDetailScreen}
          options={{title: t('receipt.title')}}
        />
        <Stack.Screen
          name="StoreForm"
          component={StoreFormScreen}
          options={({route}) => ({
            title: route.params.storeId
              ? t('stores.editTitle')
              : t('stores.newTitle'),
          })}
        />
        <Stack.Screen
          name="StoreMap"
          component={StoreMapScreen}
          options={{title: t('map.title')}}
        />
        <Stack.Screen
          name="Reminders"
          component={RemindersScreen}
          options={{title: t('reminders.title')}}
        />
        <Stack.Screen
          name="DepositGuide"
          component={DepositGuideScreen}
          options={{title: t('depositGuide.title')}}
        />
        <Stack.Screen
          name="ExportData"
          component={ExportDataScreen}
          options={{title: t('backup.exportTitle')}}
        />
        <Stack.Screen
          name="ImportData"
          component={ImportDataScreen}
          options={{title: t('backup.importTitle')}}
        />
        <Stack.Screen
          name="About"
          component={AboutScreen}
          options={{title: t('about.title')}}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}

// Its parent renders on every navigation, to update the status bar.
export const RootStack = memo(RootStackScreens);
