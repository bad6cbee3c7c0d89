import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import {StoreHeader} from '../../components/StoreHeader';
import type {StoreGroup} from '../../domain/storeGroups';
import {getStoreStreet} from '../../domain/storeLabels';
import {useFormatters} from '../../i18n/useFormatters';
import type {RootNavigation} from '../../types/navigation';

interface StoreGroupHeaderProps {
  group: StoreGroup;
}

export function StoreGroupHeader({
  group: {store, receipts, amountCents},
}: StoreGroupHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount, formatStoreName} = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const title = t('wallet.redeemAmount', {amount: formatAmount(amountCents)});

  function handleRedeem(): void {
    const oldestFirstIds = receipts.map(({id}) => id).reverse();
    navigation.navigate('Redeem', {receiptIds: oldestFirstIds});
  }

  return (
    <StoreHeader store={store} subtitle={getStoreStreet(store)}>
      <Chip
        title={title}
        label={`${title}, ${formatStoreName(store)}`}
        variant="action"
        onPress={handleRedeem}
      />
    </StoreHeader>
  );
}
