import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {useServices} from '../../context/ServicesContext';
import {
  findDuplicateReceipt,
  formatCodeText,
  getCodeFormatName,
} from '../../domain/codes';
import {parseScannerRead} from '../../domain/scannedCodes';
import {createScanStabilizer} from '../../domain/scanStabilizer';
import {useAppSelector} from '../../state/hooks';
import {selectReceipts} from '../../state/selectors';
import type {ReceiptCode} from '../../types/receipt';
import type {ScannerRead} from '../../types/scanner';
import {useDuplicateWarning} from '../receipt/useDuplicateWarning';

interface CodeScannerCallbacks {
  onAccept(receiptCode: ReceiptCode): void;
  onTakePhoto(): void;
}

/** Returns the camera's frame handler, which asks the shopper whatever a confirmed read leaves open. */
export function useCodeScanner({
  onAccept,
  onTakePhoto,
}: CodeScannerCallbacks): (reads: ScannerRead[]) => void {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showDialog = useShowDialog();
  const warnAboutDuplicate = useDuplicateWarning();
  const receipts = useAppSelector(selectReceipts);
  const [stabilizer] = useState(createScanStabilizer);
  // A ref, because further frames arrive before a state change could render.
  const isPausedRef = useRef(false);

  const resumeScanning = useCallback(() => {
    isPausedRef.current = false;
  }, []);

  useFocusEffect(
    useCallback(() => {
      resumeScanning();
      return () => {
        isPausedRef.current = true;
      };
    }, [resumeScanning]),
  );

  function handleCode(receiptCode: ReceiptCode): void {
    const duplicate = findDuplicateReceipt(receipts, receiptCode.code);
    if (duplicate) {
      warnAboutDuplicate(duplicate, {
        onAccept: () => onAccept(receiptCode),
        onCancel: resumeScanning,
      });
    } else {
      onAccept(receiptCode);
    }
  }

  function offerChoice(receiptCodes: ReceiptCode[]): void {
    showDialog({
      title: t('capture.chooseCode'),
      items: receiptCodes.map(receiptCode => ({
        icon: ['qr', 'aztec'].includes(receiptCode.codeFormat)
          ? 'qr-code-2'
          : 'view-week',
        title: formatCodeText(receiptCode.code),
        value: getCodeFormatName(receiptCode),
        onPress: () => handleCode(receiptCode),
      })),
      onCancel: resumeScanning,
    });
  }

  function offerPhoto(): void {
    showDialog({
      title: t('capture.unsupportedCode.title'),
      message: t('capture.unsupportedCode.message'),
      buttons: [{title: t('wallet.photographReceipt'), onPress: onTakePhoto}],
      onCancel: resumeScanning,
    });
  }

  return reads => {
    const confirmedReads = isPausedRef.current
      ? []
      : stabilizer.addFrame(reads);
    if (confirmedReads.length === 0) {
      return;
    }
    isPausedRef.current = true;
    const receiptCodes = confirmedReads
      .map(parseScannerRead)
      .filter(receiptCode => receiptCode !== null);
    if (receiptCodes.length === 0) {
      offerPhoto();
      return;
    }
    haptics.signalSuccess();
    if (receiptCodes.length === 1) {
      handleCode(receiptCodes[0]);
    } else {
      offerChoice(receiptCodes);
    }
  };
}
