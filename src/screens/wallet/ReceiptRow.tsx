import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {useShowDialog} from '../../components/dialogs/DialogProvider';
import type {ListRowProps} from '../../components/ListRow';
import {Touchable} from '../../components/Touchable';
import {formatDate} from '../../domain/dates';
import {getReceiptAge} from '../../domain/receiptAge';
import {useFormatters} from '../../i18n/useFormatters';
import {RECEIPT_ROW_STYLE} from '../../theme/metrics';
import type {Receipt} from '../../types/receipt';
import type {Store} from '../../types/store';
import {joinParts} from '../../utils/joinParts';
import {AgeLine} from '../receipt/AgeLine';
import type {ReceiptActions} from '../receipt/useReceiptActions';

export interface ReceiptRowProps {
  receipt: Receipt;
  store: Store | null;
  now: Date;
  actions: ReceiptActions;
}

export function ReceiptRow({
  receipt,
  store,
  now,
  actions,
}: ReceiptRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatAge, formatAmount, formatItemCount, formatStoreName} =
    useFormatters();
  const showDialog = useShowDialog();
  const age = getReceiptAge(receipt.issuedAt, now);
  const amount = formatAmount(receipt.amountCents);
  const date = formatDate(receipt.issuedAt);
  const itemCount = formatItemCount(receipt.itemCount);

  const menuItems: ListRowProps[] = [
    {
      icon: 'qr-code-2',
      title: t('receipt.redeem'),
      onPress: () => actions.openRedeemView(receipt),
    },
    {
      icon: 'check',
      title: t('receipt.markRedeemed'),
      onPress: () => actions.markRedeemed(receipt),
    },
    {
      icon: 'edit',
      title: t('common.edit'),
      onPress: () => actions.openEditForm(receipt),
    },
    {
      icon: 'delete-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: () => actions.confirmDeletion(receipt),
    },
  ];

  return (
    <Touchable
      aria-label={joinParts(
        [amount, formatStoreName(store), date, formatAge(age), itemCount],
        ', ',
      )}
      accessibilityActions={menuItems.map(({title}) => ({
        name: title,
        label: title,
      }))}
      onAccessibilityAction={({nativeEvent}) =>
        menuItems.find(({title}) => title === nativeEvent.actionName)?.onPress()
      }
      onPress={() => actions.openDetail(receipt)}
      onLongPress={() =>
        showDialog({
          title: joinParts([amount, formatStoreName(store)]),
          items: menuItems,
        })
      }
      style={RECEIPT_ROW_STYLE}>
      <View style={styles.texts}>
        <AppText variant="bodyMedium">{date}</AppText>
        <AgeLine age={age} countText={itemCount} />
      </View>
      <AppText variant="amount">{amount}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1},
});
