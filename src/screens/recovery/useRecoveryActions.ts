import {useTranslation} from 'react-i18next';

import {useShowDialog} from '../../components/dialogs/DialogProvider';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import {createFileName} from '../../domain/backup/serializeBackup';
import {createEmptyWallet} from '../../domain/wallet';
import type {CopyFault} from '../../state/persistence/readWalletCopy';
import type {Wallet} from '../../types/wallet';

interface RecoveryActions {
  restoreWallet(wallet: Wallet): void;
  saveRawData(rawData: string): Promise<void>;
  confirmReset(): void;
}

/** `openWallet` starts the app with a wallet, which then overwrites what storage holds. */
export function useRecoveryActions(
  storageFault: CopyFault,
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
      if (storageFault === 'missing') {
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
