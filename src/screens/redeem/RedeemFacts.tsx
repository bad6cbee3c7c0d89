import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {ColorDot} from '../../components/ColorDot';
import {formatDateTime} from '../../domain/dates';
import {getStoreStreet} from '../../domain/storeLabels';
import {useFormatters} from '../../i18n/useFormatters';
import {useAppSelector} from '../../state/hooks';
import {selectStoreById} from '../../state/selectors';
import type {Receipt} from '../../types/receipt';
import {joinParts} from '../../utils/joinParts';

interface RedeemFactsProps {
  receipt: Receipt;
}

export function RedeemFacts({receipt}: RedeemFactsProps): ReactNode {
  const {formatAmount, formatStoreName} = useFormatters();
  const store = useAppSelector(state =>
    selectStoreById(state, receipt.storeId),
  );
  return (
    <View accessible aria-live="polite" style={styles.facts}>
      <AppText variant="balance">{formatAmount(receipt.amountCents)}</AppText>
      <View style={styles.store}>
        {store && <ColorDot colorHex={store.colorHex} />}
        <AppText variant="title" isCentered style={styles.storeName}>
          {joinParts([formatStoreName(store), getStoreStreet(store)])}
        </AppText>
      </View>
      <AppText color="secondaryText">
        {formatDateTime(receipt.issuedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  store: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 8},
  storeName: {flexShrink: 1},
});
