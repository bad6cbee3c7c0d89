import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {StandaloneScreen} from './StandaloneScreen';

interface RecoveryScreenProps {
  onRetry(): void;
}

export function RecoveryScreen({onRetry}: RecoveryScreenProps): ReactNode {
  const {t} = useTranslation();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="error-outline"
        title={t('recovery.title')}
        message={t('recovery.message')}>
        <AppButton title={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </StandaloneScreen>
  );
}
