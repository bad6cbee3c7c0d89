import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type {Size} from './geometry';
import type {ReceiptCode} from './receipt';

export type TabParamList = {
  Wallet: undefined;
  History: undefined;
  Stores: undefined;
  Settings: undefined;
};

/** The receipts saved in one run of "Save and scan next". */
export interface ScanBatch {
  storeId: string | null;
  receiptCount: number;
  amountCents: number;
}

/** Whether a photo starts a new receipt or goes back to the form that asked for it. */
type PhotoTarget = 'newReceipt' | 'openForm';

/** Where the content of the receipt form comes from. */
export type ReceiptFormOrigin =
  | {kind: 'manual'}
  | {kind: 'edit'; receiptId: string}
  | {kind: 'scan'; receiptCode: ReceiptCode; batch?: ScanBatch}
  | {kind: 'photo'; photoRef: string; pendingPhotoId?: string};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddSheet: undefined;
  Scanner: {batch: ScanBatch} | undefined;
  PhotoCapture: {target: PhotoTarget};
  PhotoCrop: {target: PhotoTarget; imageUri: string; imageSize: Size};
  PhotoViewer: {photoRef: string};
  /** The store form and the crop screen return their results in the optional params. */
  ReceiptForm: {
    origin: ReceiptFormOrigin;
    createdStoreId?: string;
    capturedPhotoRef?: string;
  };
  ReceiptDetail: {receiptId: string};
  /** Steps through `receiptIds` in order. */
  Redeem: {receiptIds: string[]};
  /** Adds a store unless `storeId` is set. With `isForReceiptForm`, returns `createdStoreId`. */
  StoreForm: {
    storeId?: string;
    initialName?: string;
    isForReceiptForm?: boolean;
    isAddingLocation?: boolean;
  };
  StoreMap: {storeId: string};
  Reminders: undefined;
  DepositGuide: undefined;
  ExportData: undefined;
  ImportData: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
