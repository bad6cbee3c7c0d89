import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {StandaloneScreen} from './StandaloneScreen';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="error-outline"
        title={t('recovery.crash.title')}
        message={t('recovery.crash.message')}>
        <AppButton title={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </StandaloneScreen>
  );
}
