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

interface PhotoRequest {
  /** A retake and an attachment go back to the open form. Only an attachment is not recognized at once. */
  target: 'newReceipt' | 'retake' | 'attachment';
  batch?: ScanBatch;
}

/** Where the content of the receipt form comes from. */
export type ReceiptFormOrigin =
  | {kind: 'manual'}
  | {kind: 'edit'; receiptId: string}
  | {kind: 'scan'; receiptCode: ReceiptCode}
  | {
      kind: 'photo';
      photoRef: string;
      pendingPhotoId: string;
      isNewPhoto: boolean;
    };

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddSheet: undefined;
  Scanner: {batch: ScanBatch} | undefined;
  PhotoCapture: PhotoRequest;
  PhotoCrop: PhotoRequest & {imageUri: string; imageSize: Size};
  PhotoViewer: {photoRef: string};
  /** The store form and the crop screen return their results in the optional params. */
  ReceiptForm: {
    origin: ReceiptFormOrigin;
    batch?: ScanBatch;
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
