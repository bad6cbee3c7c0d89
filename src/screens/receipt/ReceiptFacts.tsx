import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FactRow} from '../../components/FactRow';
import {ListCard} from '../../components/ListCard';
import {
  formatCodeText,
  getCodeFormatName,
  getReceiptCode,
} from '../../domain/codes';
import {formatDateTime} from '../../domain/dates';
import type {Receipt} from '../../types/receipt';

interface ReceiptFactsProps {
  receipt: Receipt;
}

export function ReceiptFacts({receipt}: ReceiptFactsProps): ReactNode {
  const {t} = useTranslation();
  const receiptCode = getReceiptCode(receipt);
  return (
    <ListCard>
      <FactRow
        label={t('receipt.issuedAt')}
        value={formatDateTime(receipt.issuedAt)}
      />
      {receipt.redeemedAt !== null && (
        <FactRow
          label={t('receipt.redeemedAt')}
          value={formatDateTime(receipt.redeemedAt)}
        />
      )}
      {receipt.storeId === null && (
        <FactRow label={t('receiptForm.store')} value={t('common.noStore')} />
      )}
      {receiptCode && (
        <FactRow
          label={getCodeFormatName(receiptCode)}
          value={formatCodeText(receiptCode.code)}
        />
      )}
      <FactRow
        label={t('receipt.addedBy')}
        value={t(`receipt.source.${receipt.source}`)}
      />
      {receipt.note !== null && (
        <FactRow label={t('receipt.note')} value={receipt.note} />
      )}
    </ListCard>
  );
}
