import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {ListCard} from '../../components/ListCard';
import {StoreHeader} from '../../components/StoreHeader';
import {Touchable} from '../../components/Touchable';
import {getStoreStreet} from '../../domain/storeLabels';
import type {StoreSummary} from '../../domain/storeSummaries';
import {useFormatters} from '../../i18n/useFormatters';
import {CARD_PADDING} from '../../theme/metrics';
import {joinParts} from '../../utils/joinParts';
import {NavigateChip} from './NavigateChip';
import {useLocationText} from './useLocationText';

interface StoreCardProps {
  summary: StoreSummary;
  onEdit(): void;
}

export function StoreCard({
  summary: {store, openCount, openAmountCents},
  onEdit,
}: StoreCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const locationText = useLocationText(store);
  const amount = openCount > 0 ? formatAmount(openAmountCents) : null;
  const countText =
    openCount > 0
      ? t('common.openReceiptCount', {count: openCount})
      : t('stores.noOpenReceipts');

  return (
    <ListCard>
      <Touchable
        aria-label={joinParts(
          [store.name, locationText, countText, amount],
          ', ',
        )}
        accessibilityHint={t('stores.editTitle')}
        onPress={onEdit}
        style={styles.row}>
        <View style={styles.header}>
          <StoreHeader store={store} subtitle={locationText} />
        </View>
        <Icon name="chevron-right" color="secondaryText" />
      </Touchable>
      <View style={styles.footer}>
        <View aria-hidden style={styles.balance}>
          {amount !== null && <AppText variant="amount">{amount}</AppText>}
          <AppText variant="detail" color="secondaryText">
            {countText}
          </AppText>
        </View>
        <NavigateChip
          store={store}
          labelSuffix={joinParts([store.name, getStoreStreet(store)], ', ')}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: CARD_PADDING},
  header: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  balance: {flexGrow: 1, flexShrink: 1},
});
