import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {useDiscardGuard} from '../../components/dialogs/useDiscardGuard';
import {useWalletFullDialog} from '../../components/dialogs/useWalletFullDialog';
import {showToast} from '../../components/Toast';
import type {ReceiptFormResult} from '../../domain/receiptForm';
import {useAppDispatch} from '../../state/hooks';
import {pendingPhotoDeleted} from '../../state/pendingPhotosSlice';
import {savePendingPhoto} from '../../state/photoThunks';
import {saveReceipt} from '../../state/receiptThunks';
import type {RootNavigation, RootStackParamList} from '../../types/navigation';
import type {ReceiptSource} from '../../types/receipt';
import type {CheckDuplicate} from './useDuplicateCheck';
import type {ReceiptForm} from './useReceiptForm';

interface FormSubmissionOptions {
  form: ReceiptForm;
  params: RootStackParamList['ReceiptForm'];
  recordId: string;
  source: ReceiptSource;
  checkDuplicate: CheckDuplicate;
}

interface FormSubmission {
  saveAndClose(): void;
  saveAndScanNext(): void;
  keepPhotoForLater(): void;
}

/** The actions that save the form and close it. Closing it in any other way asks first. */
export function useFormSubmission({
  form,
  params: {origin, batch},
  recordId,
  source,
  checkDuplicate,
}: FormSubmissionOptions): FormSubmission {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showWalletFullDialog = useWalletFullDialog();
  const {isDirty, dirtyFields} = form.formState;
  const isNewPhoto = origin.kind === 'photo' && origin.isNewPhoto;
  const {disableGuard, confirmDiscard} = useDiscardGuard(
    isDirty || isNewPhoto || origin.kind === 'scan',
    () => {
      if (isNewPhoto) {
        dispatch(pendingPhotoDeleted(recordId));
      }
    },
  );

  function closeIfSaved(isSaved: boolean, closeForm: () => void): void {
    if (!isSaved) {
      showWalletFullDialog();
    } else if (navigation.isFocused()) {
      disableGuard();
      closeForm();
    }
  }

  function createSaveHandler(
    closeForm: (result: ReceiptFormResult) => void,
  ): () => void {
    return form.handleSubmit(result =>
      checkDuplicate(result.code, () => {
        const isSaved = dispatch(saveReceipt({...result, source}, recordId));
        closeIfSaved(isSaved, () => closeForm(result));
      }),
    );
  }

  function openWallet(): void {
    navigation.popTo('Tabs', {screen: 'Wallet'});
  }

  function openScanner({storeId, amountCents}: ReceiptFormResult): void {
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
      closeIfSaved(dispatch(savePendingPhoto(photoRef, recordId)), () => {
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
    keepPhotoForLater() {
      const hasOtherChanges = Object.keys(dirtyFields).some(
        name => name !== 'photoRef',
      );
      if (hasOtherChanges) {
        confirmDiscard(savePhotoOnly);
      } else {
        savePhotoOnly();
      }
    },
  };
}
