import type {TextRow} from '../text/TextLine';
import {findAmounts} from './findAmounts';
import {type Amount, parseAmount} from './parseAmount';
import {parseIssuedAt} from './parseIssuedAt';
import {parseItemCount} from './parseItemCount';
import {parseItems} from './parseItems';
import {parseStoreName} from './parseStoreName';
import {hasDepositTitle, hasKeyword} from './vocabulary';

export interface Fields {
  amount: Amount | null;
  issuedAt: string | null;
  storeName: string | null;
  itemCount: number | null;
}

/** Returns null when `rows` have neither a total nor the title of a deposit receipt. */
export function parseFields(rows: TextRow[], now: Date): Fields | null {
  const items = parseItems(rows);
  const amount = parseAmount(rows, items);
  const hasTotalRow = rows.some(
    ({text}) => hasKeyword(text, 'total') && findAmounts(text).length > 0,
  );
  if (!amount && !hasTotalRow && !hasDepositTitle(rows)) {
    return null;
  }
  return {
    amount,
    issuedAt: parseIssuedAt(rows, now),
    storeName: parseStoreName(rows),
    itemCount: amount && parseItemCount(rows, items, amount.cents),
  };
}
