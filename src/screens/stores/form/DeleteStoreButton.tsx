import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../../components/dialogs/DialogProvider';
import {IconButton} from '../../../components/IconButton';
import {summarizeStore} from '../../../domain/storeSummaries';
import {useAppDispatch, useAppSelector} from '../../../state/hooks';
import {selectReceipts} from '../../../state/selectors';
import {storeDeleted} from '../../../state/storesSlice';
import type {Store} from '../../../types/store';
import {joinParts} from '../../../utils/joinParts';

interface DeleteStoreButtonProps {
  store: Store;
}

/** Asks for confirmation, or explains that open receipts block the deletion. */
export function DeleteStoreButton({store}: DeleteStoreButtonProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const receipts = useAppSelector(selectReceipts);

  function handlePress(): void {
    const {openCount, redeemedCount} = summarizeStore(store, receipts);
    if (openCount > 0) {
      showDialog({
        title: t('stores.deletion.blockedTitle'),
        message: t('stores.deletion.blocked', {count: openCount}),
        cancelTitle: t('common.close'),
      });
      return;
    }
    showDialog({
      title: t('stores.deletion.title'),
      message: joinParts(
        [
          t('stores.deletion.message', {name: store.name}),
          redeemedCount > 0 &&
            t('stores.deletion.redeemed', {count: redeemedCount}),
        ],
        ' ',
      ),
      buttons: [
        {
          title: t('common.delete'),
          variant: 'destructive',
          onPress: () => dispatch(storeDeleted(store.id)),
        },
      ],
    });
  }

  return (
    <IconButton
      icon="delete-outline"
      label={t('stores.deletion.action')}
      color="onFill"
      onPress={handlePress}
    />
  );
}
