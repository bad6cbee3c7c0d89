import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {IntroCard} from '../../components/IntroCard';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import type {LoadFailure} from '../../state/persistence/createWalletLoader';
import type {Wallet} from '../../types/wallet';
import {RestoreOfferCards} from './RestoreOfferCards';
import {StandaloneScreen} from './StandaloneScreen';
import {useRecoveryActions} from './useRecoveryActions';

interface RecoveryScreenProps {
  failure: LoadFailure;
  onRetry(): void;
  onOpenWallet(wallet: Wallet): void;
}

export function RecoveryScreen({
  failure,
  onRetry,
  onOpenWallet,
}: RecoveryScreenProps): ReactNode {
  const {t} = useTranslation();
  const {storageFault, snapshotFault, restoreOffer, rawData} = failure;
  const {restoreWallet, saveRawData, confirmReset} = useRecoveryActions(
    failure,
    onOpenWallet,
  );

  return (
    <StandaloneScreen>
      <IntroCard
        icon="error-outline"
        tone="warning"
        title={t('recovery.title')}
        message={t(`recovery.storageFaults.${storageFault}`)}>
        <Notice icon="lock-outline" message={t('recovery.message')} />
        {snapshotFault && (
          <Notice message={t(`recovery.snapshotFaults.${snapshotFault}`)} />
        )}
        <AppButton
          title={t('common.retry')}
          variant={restoreOffer ? 'secondary' : 'primary'}
          onPress={onRetry}
        />
      </IntroCard>
      {restoreOffer && (
        <RestoreOfferCards
          offer={restoreOffer}
          onRestore={() => restoreWallet(restoreOffer.wallet)}
        />
      )}
      <ListCard>
        {rawData !== null && (
          <ListRow
            icon="save-alt"
            title={t('recovery.rawData.title')}
            onPress={() => saveRawData(rawData)}
          />
        )}
        <ListRow
          icon="delete-forever"
          title={t('recovery.reset.title')}
          isDestructive
          onPress={confirmReset}
        />
      </ListCard>
    </StandaloneScreen>
  );
}
