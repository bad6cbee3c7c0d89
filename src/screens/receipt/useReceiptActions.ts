import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {showToast} from '../../components/Toast';
import {formatDate} from '../../domain/dates';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppDispatch} from '../../state/hooks';
import {receiptDeleted} from '../../state/receiptsSlice';
import {
  redeemReceipt,
  reopenReceipt,
  setRedemptionTime,
} from '../../state/receiptThunks';
import type {RootNavigation} from '../../types/navigation';
import type {Receipt} from '../../types/receipt';

export interface ReceiptActions {
  openDetail(receipt: Receipt): void;
  openRedeemView(receipt: Receipt): void;
  openEditForm(receipt: Receipt): void;
  /** Shows the Undo toast. */
  markRedeemed(receipt: Receipt): void;
  /** Shows the Undo toast. */
  markOpen(receipt: Receipt, redeemedAt: string): void;
  /** Shows the Undo toast for a receipt that has just been redeemed. */
  offerUndo(receipt: Receipt): void;
  confirmDeletion(receipt: Receipt): void;
}

/** What a shopper can do with a receipt, wherever it is shown. */
export function useReceiptActions(): ReceiptActions {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();

  const offerUndo = useCallback(
    ({id, amountCents}: Receipt) =>
      showToast({
        message: t('receipt.markedRedeemed', {
          amount: formatAmount(amountCents),
        }),
        action: {
          title: t('common.undo'),
          onPress: () => dispatch(reopenReceipt(id)),
        },
      }),
    [dispatch, formatAmount, t],
  );

  return useMemo(
    () => ({
      openDetail: ({id}) =>
        navigation.navigate('ReceiptDetail', {receiptId: id}),
      openRedeemView: ({id}) =>
        navigation.navigate('Redeem', {receiptIds: [id]}),
      openEditForm: ({id}) =>
        navigation.navigate('ReceiptForm', {
          origin: {kind: 'edit', receiptId: id},
        }),
      offerUndo,
      markRedeemed(receipt) {
        dispatch(redeemReceipt(receipt.id));
        offerUndo(receipt);
      },
      markOpen({id, amountCents}, redeemedAt) {
        dispatch(reopenReceipt(id));
        showToast({
          message: t('receipt.reopened', {amount: formatAmount(amountCents)}),
          action: {
            title: t('common.undo'),
            onPress: () =>
              dispatch(setRedemptionTime(id, new Date(redeemedAt))),
          },
        });
      },
      confirmDeletion: ({id, amountCents, issuedAt}) =>
        showDialog({
          title: t('receipt.deleteTitle'),
          message: t('receipt.deleteMessage', {
            amount: formatAmount(amountCents),
            date: formatDate(issuedAt),
          }),
          buttons: [
            {
              title: t('common.delete'),
              variant: 'destructive',
              onPress: () => dispatch(receiptDeleted(id)),
            },
          ],
        }),
    }),
    [dispatch, formatAmount, navigation, offerUndo, showDialog, t],
  );
}
