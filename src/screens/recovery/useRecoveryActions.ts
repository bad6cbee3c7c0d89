import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {createFileName} from '../../domain/backup/serializeBackup';
import {createEmptyWallet} from '../../domain/wallet';
import type {LoadFailure} from '../../state/persistence/createWalletLoader';
import type {Wallet} from '../../types/wallet';

interface RecoveryActions {
  restoreWallet(wallet: Wallet): void;
  saveRawData(rawData: string): Promise<void>;
  confirmReset(): void;
}

/** `openWallet` starts the app with a wallet, which then overwrites storage and the snapshot. */
export function useRecoveryActions(
  {storageFault, snapshotFault}: LoadFailure,
  openWallet: (wallet: Wallet) => void,
): RecoveryActions {
  const {t} = useTranslation();
  const {documents, locale} = useServices();
  const showDialog = useShowDialog();

  function confirmOverwrite(action: 'restore' | 'reset', wallet: Wallet): void {
    showDialog({
      title: t(`recovery.${action}.question`),
      message: t(`recovery.${action}.message`),
      buttons: [
        {
          title: t(`recovery.${action}.confirm`),
          variant: 'destructive',
          onPress: () => openWallet(wallet),
        },
      ],
    });
  }

  return {
    restoreWallet(wallet) {
      const overwritesNothing =
        storageFault === 'missing' && snapshotFault !== 'corrupt';
      if (overwritesNothing) {
        openWallet(wallet);
      } else {
        confirmOverwrite('restore', wallet);
      }
    },
    async saveRawData(rawData) {
      try {
        const fileName = createFileName('raw-data', new Date());
        if (await documents.saveJsonDocument(fileName, rawData)) {
          showToast({message: t('recovery.rawData.saved')});
        }
      } catch {
        showToast({message: t('recovery.rawData.failed'), isError: true});
      }
    },
    confirmReset: () =>
      confirmOverwrite('reset', createEmptyWallet(locale.getRegionCode())),
  };
}
