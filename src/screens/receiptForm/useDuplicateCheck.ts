import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {findDuplicateReceipt} from '../../domain/codes';
import {useAppSelector} from '../../state/hooks';
import {selectReceipts} from '../../state/selectors';
import {useDuplicateWarning} from '../receipt/useDuplicateWarning';

/** Calls `onSave` at once if `code` is new, and otherwise after "Save anyway". */
export type CheckDuplicate = (code: string | null, onSave?: () => void) => void;

/** Checks codes for the receipt with `receiptId`. An `acceptedCode` has been asked about already. */
export function useDuplicateCheck(
  receiptId: string,
  acceptedCode: string | undefined,
): CheckDuplicate {
  const {t} = useTranslation();
  const receipts = useAppSelector(selectReceipts);
  const warnAboutDuplicate = useDuplicateWarning();
  const acceptedCodeRef = useRef<string | null | undefined>(acceptedCode);

  return (code, onSave) => {
    const needsCheck = code !== null && code !== acceptedCodeRef.current;
    const duplicate =
      needsCheck &&
      findDuplicateReceipt(
        receipts.filter(({id}) => id !== receiptId),
        code,
      );
    if (!duplicate) {
      onSave?.();
      return;
    }
    warnAboutDuplicate(duplicate, {
      acceptTitle: onSave ? undefined : t('receipt.duplicate.continueAnyway'),
      onAccept() {
        acceptedCodeRef.current = code;
        onSave?.();
      },
    });
  };
}
