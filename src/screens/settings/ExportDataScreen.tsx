import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {Notice} from '../../components/Notice';
import {PageHints} from '../../components/PageHints';
import {ScrollScreen} from '../../components/ScrollScreen';
import {WalletFacts} from '../../components/WalletFacts';
import {listBackupPhotoRefs} from '../../domain/backup/serializeBackup';
import {useAppSelector} from '../../state/hooks';
import {selectReceipts, selectStores} from '../../state/selectors';
import {ExportStatusCard} from './ExportStatusCard';
import {useExport} from './useExport';

export function ExportDataScreen(): ReactNode {
  const {t} = useTranslation();
  const {state, startExport, cancelExport} = useExport();
  const receipts = useAppSelector(selectReceipts);
  const stores = useAppSelector(selectStores);
  const photoCount = useAppSelector(
    wallet => listBackupPhotoRefs(wallet).length,
  );

  return (
    // The key resets the scroll position, so that each outcome is in view.
    <ScrollScreen
      key={state.step}
      footer={
        <AppButton
          title={t('backup.export.save')}
          isDisabled={state.step === 'preparing'}
          onPress={startExport}
        />
      }>
      <ExportStatusCard state={state} onCancel={cancelExport} />
      <WalletFacts
        receipts={receipts}
        storeCount={stores.length}
        photoCount={photoCount}
      />
      <PageHints>
        <Notice icon="photo" message={t('backup.export.photoHint')} />
        <Notice icon="lock-open" message={t('backup.export.privacyHint')} />
      </PageHints>
    </ScrollScreen>
  );
}
