import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {useAppSelector} from '../../state/hooks';
import type {RootNavigation} from '../../types/navigation';

export function WalletEmptyState(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const variant = useAppSelector(state =>
    state.receipts.length === 0 ? 'empty' : 'allRedeemed',
  );

  return (
    <EmptyState
      title={t(`wallet.${variant}.title`)}
      message={t(`wallet.${variant}.message`)}>
      <AppButton
        title={t('wallet.scan')}
        icon="qr-code-scanner"
        onPress={() => navigation.navigate('Scanner')}
      />
      <AppButton
        title={t('wallet.photo')}
        icon="photo-camera"
        variant="secondary"
        onPress={() =>
          navigation.navigate('PhotoCapture', {target: 'newReceipt'})
        }
      />
    </EmptyState>
  );
}
