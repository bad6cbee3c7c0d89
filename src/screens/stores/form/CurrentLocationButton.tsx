import type {Coordinates} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {AppButton} from '../../../components/AppButton';
import {Notice} from '../../../components/Notice';
import {InlineProgress} from '../InlineProgress';
import {LocationDeniedNotice} from '../LocationDeniedNotice';
import {usePositionRequest} from '../usePositionRequest';

interface CurrentLocationButtonProps {
  onPosition(position: Coordinates): void;
}

export function CurrentLocationButton({
  onPosition,
}: CurrentLocationButtonProps): ReactNode {
  const {t} = useTranslation();
  const {status, requestPosition, cancelRequest} = usePositionRequest(
    'idle',
    onPosition,
  );

  function handlePress(): void {
    Keyboard.dismiss();
    requestPosition();
  }

  if (status === 'locating') {
    return (
      <InlineProgress title={t('map.locating')} onCancel={cancelRequest} />
    );
  }
  // A notice takes the position of the button that was tapped, so it is in view.
  return (
    <>
      {status === 'denied' && (
        <LocationDeniedNotice
          title={t('stores.location.failures.denied.title')}
          message={t('stores.location.failures.denied.message')}
        />
      )}
      {status === 'unavailable' && (
        <Notice
          icon="error-outline"
          color="warning"
          title={t('stores.location.failures.unavailable.title')}
          message={t('stores.location.failures.unavailable.message')}
        />
      )}
      <AppButton
        title={t('stores.location.useCurrent')}
        icon="my-location"
        variant="secondary"
        onPress={handlePress}
      />
    </>
  );
}
