import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {sumAmountCents} from '../domain/money';
import {filterOpenReceipts} from '../domain/wallet';
import {useFormatters} from '../i18n/useFormatters';
import type {Receipt} from '../types/receipt';
import {FactRow} from './FactRow';
import {ListCard} from './ListCard';

interface WalletFactsProps {
  receipts: Receipt[];
  storeCount: number;
  photoCount: number;
}

/** The content of an export or a snapshot, in numbers. */
export function WalletFacts({
  receipts,
  storeCount,
  photoCount,
}: WalletFactsProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const openReceipts = filterOpenReceipts(receipts);
  const openCount = openReceipts.length;

  return (
    <ListCard>
      <FactRow
        label={t('backup.facts.openReceipts')}
        value={`${openCount} (${formatAmount(sumAmountCents(openReceipts))})`}
      />
      <FactRow
        label={t('backup.facts.redeemedReceipts')}
        value={String(receipts.length - openCount)}
      />
      <FactRow label={t('backup.facts.stores')} value={String(storeCount)} />
      <FactRow label={t('backup.facts.photos')} value={String(photoCount)} />
    </ListCard>
  );
}
