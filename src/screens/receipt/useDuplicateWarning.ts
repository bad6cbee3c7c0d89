import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {formatDate} from '../../domain/dates';
import {useFormatters} from '../../i18n/useFormatters';
import type {Receipt} from '../../types/receipt';
import {useReceiptActions} from './useReceiptActions';

interface DuplicateAnswers {
  /** Replaces "Save anyway". */
  acceptTitle?: string;
  onAccept(): void;
  onCancel?(): void;
}

type WarnAboutDuplicate = (
  duplicate: Receipt,
  answers: DuplicateAnswers,
) => void;

/** Returns the function that shows "Already in wallet". */
export function useDuplicateWarning(): WarnAboutDuplicate {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {openDetail} = useReceiptActions();
  const showDialog = useShowDialog();

  return (duplicate, {acceptTitle, onAccept, onCancel}) =>
    showDialog({
      title: t('receipt.duplicate.title'),
      message: t(`receipt.duplicate.${duplicate.status}`, {
        amount: formatAmount(duplicate.amountCents),
        date: formatDate(duplicate.issuedAt),
      }),
      buttons: [
        {
          title: t('receipt.duplicate.openExisting'),
          onPress: () => openDetail(duplicate),
        },
        {
          title: acceptTitle ?? t('receipt.duplicate.saveAnyway'),
          variant: 'secondary',
          onPress: onAccept,
        },
      ],
      onCancel,
    });
}
