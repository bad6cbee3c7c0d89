import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../../components/AppButton';
import {EmptyState} from '../../../components/EmptyState';
import {LoadingState} from '../../../components/LoadingState';
import {SectionCard} from '../../../components/SectionCard';
import {FAILURE_ICONS} from '../RequestFailureNotice';
import {isRetryable} from '../useBackendRequest';
import type {Directions} from './useDirections';

interface AddressLookupProps {
  directions: Directions;
  onEditStore(): void;
}

/** Takes the place of the map until a store's address has a match. */
export function AddressLookup({
  directions: {positionRequest, addressSearch},
  onEditStore,
}: AddressLookupProps): ReactNode {
  const {t} = useTranslation();
  const {failure} = addressSearch;

  if (failure === null) {
    const isLocating = positionRequest.status === 'locating';
    const runningRequest = isLocating ? positionRequest : addressSearch;
    return (
      <SectionCard>
        <LoadingState
          title={isLocating ? t('map.locating') : t('map.resolving')}
          onCancel={runningRequest.cancelRequest}
        />
      </SectionCard>
    );
  }
  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={t(`map.addressFailures.${failure}.title`)}
      message={t(`map.addressFailures.${failure}.message`)}>
      {isRetryable(failure) ? (
        <AppButton
          title={t('common.retry')}
          icon="refresh"
          variant="secondary"
          onPress={addressSearch.retryRequest}
        />
      ) : (
        <AppButton
          title={t('map.changeLocation')}
          icon="edit-location-alt"
          variant="secondary"
          onPress={onEditStore}
        />
      )}
    </EmptyState>
  );
}
