import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {formatAmount} from '../domain/money';
import type {ReceiptAge} from '../domain/receiptAge';
import type {Language} from '../types/settings';
import type {Store} from '../types/store';

interface Formatters {
  language: Language;
  formatAmount(amountCents: number): string;
  formatAge(age: ReceiptAge): string;
  /** Returns null for an unknown count, which `joinParts` leaves out. */
  formatItemCount(itemCount: number | null): string | null;
  formatStoreName(store: Store | null): string;
}

/** Formatters that are bound to the app's language. */
export function useFormatters(): Formatters {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;

  return useMemo(
    () => ({
      language,
      formatAmount: amountCents => formatAmount(amountCents, language),
      formatAge: age =>
        'count' in age
          ? t(`receipt.age.${age.kind}`, {count: age.count})
          : t(`receipt.age.${age.kind}`),
      formatItemCount: count =>
        count === null ? null : t('receipt.itemCount', {count}),
      formatStoreName: store => store?.name ?? t('common.noStore'),
    }),
    [language, t],
  );
}
