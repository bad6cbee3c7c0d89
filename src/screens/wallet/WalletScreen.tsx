import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ADD_BUTTON_CLEARANCE, AddButton} from '../../components/AddButton';
import {CardSegment} from '../../components/CardSegment';
import {useNow} from '../../context/useAppState';
import {useAppSelector} from '../../state/hooks';
import {selectOpenStoreGroups} from '../../state/selectors';
import type {RootNavigation} from '../../types/navigation';
import {useReceiptActions} from '../receipt/useReceiptActions';
import {ReminderOfferCard} from '../reminders/ReminderOfferCard';
import {BalanceCard} from './BalanceCard';
import {PendingPhotosCard} from './PendingPhotosCard';
import {StoreGroupHeader} from './StoreGroupHeader';
import {SwipeableReceiptRow} from './SwipeableReceiptRow';
import {WalletEmptyState} from './WalletEmptyState';
import {createWalletRows, type WalletRow} from './walletRows';

function WalletHeader(): ReactNode {
  return (
    <>
      <BalanceCard />
      <PendingPhotosCard />
    </>
  );
}

export function WalletScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const actions = useReceiptActions();
  const now = useNow();
  const groups = useAppSelector(selectOpenStoreGroups);
  const rows = useMemo(() => createWalletRows(groups), [groups]);

  function renderRow({item: row}: {item: WalletRow}): ReactElement {
    return row.kind === 'group' ? (
      <CardSegment isFirst>
        <StoreGroupHeader group={row.group} />
      </CardSegment>
    ) : (
      <CardSegment isLast={row.isLast}>
        <SwipeableReceiptRow
          receipt={row.receipt}
          store={row.store}
          now={now}
          actions={actions}
        />
      </CardSegment>
    );
  }

  return (
    <View style={styles.screen}>
      <FlashList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        // The default keeps the old first row in place, which scrolls a newly added store out of view.
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={WalletHeader}
        ListEmptyComponent={WalletEmptyState}
        ListFooterComponent={ReminderOfferCard}
        contentContainerStyle={styles.content}
      />
      <AddButton
        label={t('wallet.addReceipt')}
        onPress={() => navigation.navigate('AddSheet')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
