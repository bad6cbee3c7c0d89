import {useLayoutEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {IconButton} from '../../components/IconButton';
import {ScrollScreen} from '../../components/ScrollScreen';
import {useCloseAfterDeletion} from '../../components/useCloseAfterDeletion';
import {useAppSelector} from '../../state/hooks';
import {selectReceiptById, selectStoreById} from '../../state/selectors';
import type {RootScreenProps} from '../../types/navigation';
import {StoreLocationCard} from '../stores/StoreLocationCard';
import {DepositHints} from './DepositHints';
import {ReceiptDetailFooter} from './ReceiptDetailFooter';
import {ReceiptFacts} from './ReceiptFacts';
import {ReceiptSummaryCard} from './ReceiptSummaryCard';
import {useReceiptActions} from './useReceiptActions';

export function ReceiptDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ReceiptDetail'>): ReactNode {
  const {t} = useTranslation();
  const {openEditForm, confirmDeletion} = useReceiptActions();
  const receipt = useAppSelector(state =>
    selectReceiptById(state, route.params.receiptId),
  );
  const store = useAppSelector(state =>
    selectStoreById(state, receipt?.storeId),
  );

  useCloseAfterDeletion(receipt === null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        receipt && (
          <View style={styles.headerButtons}>
            <IconButton
              icon="edit"
              label={t('common.edit')}
              color="onFill"
              onPress={() => openEditForm(receipt)}
            />
            <IconButton
              icon="delete-outline"
              label={t('common.delete')}
              color="onFill"
              onPress={() => confirmDeletion(receipt)}
            />
          </View>
        ),
    });
  }, [confirmDeletion, navigation, openEditForm, receipt, t]);

  if (receipt === null) {
    return null;
  }
  return (
    <ScrollScreen
      footer={
        <DoubleTapGuard contentKey={receipt.status}>
          <ReceiptDetailFooter receipt={receipt} />
        </DoubleTapGuard>
      }>
      <ReceiptSummaryCard
        receipt={receipt}
        onShowPhoto={photoRef => navigation.navigate('PhotoViewer', {photoRef})}
      />
      <ReceiptFacts receipt={receipt} />
      {store && <StoreLocationCard store={store} />}
      {receipt.status === 'open' && (
        <DepositHints issuedAt={receipt.issuedAt} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  headerButtons: {flexDirection: 'row'},
});
