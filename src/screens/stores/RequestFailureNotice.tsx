import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {isRetryable, type RequestFailure} from './useBackendRequest';

export const FAILURE_ICONS: Record<RequestFailure, IconName> = {
  offline: 'cloud-off',
  notConfigured: 'info-outline',
  notFound: 'search-off',
  unavailable: 'error-outline',
  cancelled: 'info-outline',
};

interface RequestFailureNoticeProps {
  failure: RequestFailure;
  title: string;
  message: string;
  onRetry(): void;
}

export function RequestFailureNotice({
  failure,
  title,
  message,
  onRetry,
}: RequestFailureNoticeProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Notice
      icon={FAILURE_ICONS[failure]}
      color={failure === 'cancelled' ? 'accent' : 'warning'}
      title={title}
      message={message}>
      {isRetryable(failure) && (
        <Chip title={t('common.retry')} icon="refresh" onPress={onRetry} />
      )}
    </Notice>
  );
}
