import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {resolveLanguage} from '../../domain/locale';
import {getI18n} from '../../i18n/getI18n';
import {useFormatters} from '../../i18n/useFormatters';
import {deleteAllData} from '../../state/backup/deleteAllData';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {selectOpenBalanceCents, selectPhotoRefs} from '../../state/selectors';
import type {RootNavigation} from '../../types/navigation';
import {joinParts} from '../../utils/joinParts';

export function DeleteAllRow(): ReactNode {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {locale} = useServices();
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const receiptCount = useAppSelector(state => state.receipts.length);
  const storeCount = useAppSelector(state => state.stores.length);
  const photoCount = useAppSelector(state => selectPhotoRefs(state).size);
  const balanceCents = useAppSelector(selectOpenBalanceCents);

  async function handleConfirm(): Promise<void> {
    const isDeleted = await dispatch(deleteAllData());
    // The language setting is deleted too, while `t` is still bound to it.
    const i18n = getI18n(resolveLanguage('system', locale.getLanguageCodes()));
    showToast({
      message: i18n.t(`settings.deleteAll.${isDeleted ? 'done' : 'failed'}`),
      isError: !isDeleted,
    });
  }

  function handlePress(): void {
    const countsSentence = t('settings.deleteAll.message', {
      receipts: t('common.receiptCount', {count: receiptCount}),
      stores: t('backup.storeCount', {count: storeCount}),
      photos: t('backup.photoCount', {count: photoCount}),
    });
    const balanceSentence =
      balanceCents > 0 &&
      t('settings.deleteAll.openBalance', {amount: formatAmount(balanceCents)});
    showDialog({
      title: t('settings.deleteAll.question'),
      message: joinParts([countsSentence, balanceSentence], ' '),
      buttons: [
        {
          title: t('settings.deleteAll.confirm'),
          variant: 'destructive',
          onPress: handleConfirm,
        },
        {
          title: t('settings.deleteAll.exportFirst'),
          variant: 'secondary',
          onPress: () => navigation.navigate('ExportData'),
        },
      ],
    });
  }

  return (
    <ListRow
      icon="delete-forever"
      title={t('settings.deleteAll.title')}
      isDestructive
      onPress={handlePress}
    />
  );
}
