import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../components/dialogs/useDiscardGuard';
import {useWalletFullDialog} from '../../components/dialogs/useWalletFullDialog';
import {showToast} from '../../components/Toast';
import type {ReceiptFormResult} from '../../domain/receiptForm';
import {useAppDispatch} from '../../state/hooks';
import {savePendingPhoto} from '../../state/photoThunks';
import {saveReceipt} from '../../state/receiptThunks';
import type {ReceiptFormOrigin, RootNavigation} from '../../types/navigation';
import type {ReceiptSource} from '../../types/receipt';
import type {CheckDuplicate} from './useDuplicateCheck';
import type {ReceiptForm} from './useReceiptForm';

interface FormExitOptions {
  form: ReceiptForm;
  origin: ReceiptFormOrigin;
  recordId: string;
  source: ReceiptSource;
  checkDuplicate: CheckDuplicate;
}

interface FormExits {
  saveAndClose(): void;
  saveAndScanNext(): void;
  keepPhotoForLater(): void;
}

/** Every way out of the receipt form. Any other way asks before it discards the draft. */
export function useFormExits({
  form,
  origin,
  recordId,
  source,
  checkDuplicate,
}: FormExitOptions): FormExits {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showWalletFullDialog = useWalletFullDialog();
  const {isDirty} = form.formState;
  const hasUnsavedPhoto =
    origin.kind === 'photo' && origin.pendingPhotoId === undefined;
  const {disableGuard, confirmDiscard} = useDiscardGuard(
    isDirty || hasUnsavedPhoto,
  );

  function leaveIfSaved(isSaved: boolean, leaveForm: () => void): void {
    if (!isSaved) {
      showWalletFullDialog();
    } else if (navigation.isFocused()) {
      disableGuard();
      leaveForm();
    }
  }

  function createSaveHandler(
    leaveForm: (result: ReceiptFormResult) => void,
  ): () => void {
    return form.handleSubmit(result =>
      checkDuplicate(result.code, () =>
        leaveIfSaved(dispatch(saveReceipt({...result, source}, recordId)), () =>
          leaveForm(result),
        ),
      ),
    );
  }

  function openWallet(): void {
    navigation.popTo('Tabs', {screen: 'Wallet'});
  }

  function openScanner({storeId, amountCents}: ReceiptFormResult): void {
    const batch = origin.kind === 'scan' ? origin.batch : undefined;
    navigation.popTo('Scanner', {
      batch: {
        storeId,
        receiptCount: (batch?.receiptCount ?? 0) + 1,
        amountCents: (batch?.amountCents ?? 0) + amountCents,
      },
    });
  }

  function savePhotoOnly(): void {
    const photoRef = form.getValues('photoRef');
    if (photoRef !== null) {
      leaveIfSaved(dispatch(savePendingPhoto(photoRef, recordId)), () => {
        openWallet();
        showToast({message: t('receiptForm.recognition.savedForLater')});
      });
    }
  }

  return {
    saveAndClose: createSaveHandler(
      origin.kind === 'edit' ? () => navigation.goBack() : openWallet,
    ),
    saveAndScanNext: createSaveHandler(openScanner),
    keepPhotoForLater: () =>
      isDirty ? confirmDiscard(savePhotoOnly) : savePhotoOnly(),
  };
}
