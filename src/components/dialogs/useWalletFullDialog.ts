import {useTranslation} from 'react-i18next';

import {useShowDialog} from './DialogProvider';

/** Returns the function that explains a change refused by the storage limit. */
export function useWalletFullDialog(): () => void {
  const {t} = useTranslation();
  const showDialog = useShowDialog();
  return () =>
    showDialog({
      title: t('common.walletFull.title'),
      message: t('common.walletFull.message'),
      cancelTitle: t('common.close'),
    });
}
