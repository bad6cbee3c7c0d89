import type {StoreGroup} from '../../domain/storeGroups';
import type {Receipt} from '../../types/receipt';
import type {Store} from '../../types/store';

export type WalletRow =
  | {kind: 'group'; key: string; group: StoreGroup}
  | {
      kind: 'receipt';
      key: string;
      receipt: Receipt;
      store: Store | null;
      isLast: boolean;
    };

/** Flattens `groups` into the rows of one virtualized list. */
export function createWalletRows(groups: StoreGroup[]): WalletRow[] {
  return groups.flatMap((group): WalletRow[] => [
    {kind: 'group', key: `group:${group.store?.id}`, group},
    ...group.receipts.map(
      (receipt, index): WalletRow => ({
        kind: 'receipt',
        key: `receipt:${receipt.id}`,
        receipt,
        store: group.store,
        isLast: index === group.receipts.length - 1,
      }),
    ),
  ]);
}
