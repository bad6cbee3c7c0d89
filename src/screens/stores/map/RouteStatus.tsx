import {TRAVEL_MODES, type TravelMode} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {IconName} from '../../../components/Icon';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {InlineProgress} from '../InlineProgress';
import {LocationDeniedNotice} from '../LocationDeniedNotice';
import {RequestFailureNotice} from '../RequestFailureNotice';
import {RouteSummary} from './RouteSummary';
import type {Directions} from './useDirections';

const MODE_ICONS: Record<TravelMode, IconName> = {
  walking: 'directions-walk',
  cycling: 'directions-bike',
  driving: 'directions-car',
};

interface RouteStatusProps {
  directions: Directions;
  mode: TravelMode;
  onChangeMode(mode: TravelMode): void;
}

/** The travel modes with time and distance, or the reason why there is no route. */
export function RouteStatus({
  directions: {positionRequest, routeRequest},
  mode,
  onChangeMode,
}: RouteStatusProps): ReactNode {
  const {t} = useTranslation();
  const {status} = positionRequest;
  const {value: route, failure} = routeRequest;

  if (status === 'denied') {
    return (
      <LocationDeniedNotice
        title={t('map.positionFailures.denied.title')}
        message={t('map.positionFailures.denied.message')}
      />
    );
  }
  if (status === 'unavailable' || status === 'cancelled') {
    return (
      <RequestFailureNotice
        failure={status}
        title={t(`map.positionFailures.${status}.title`)}
        message={t(`map.positionFailures.${status}.message`)}
        onRetry={positionRequest.requestPosition}
      />
    );
  }
  return (
    <>
      <SegmentedControl
        label={t('map.travelMode')}
        values={TRAVEL_MODES}
        selectedValue={mode}
        getTitle={value => t(`map.modes.${value}`)}
        onChange={onChangeMode}
      />
      {status === 'locating' && (
        <InlineProgress
          title={t('map.locating')}
          onCancel={positionRequest.cancelRequest}
        />
      )}
      {routeRequest.isLoading && (
        <InlineProgress
          title={t('map.routing')}
          onCancel={routeRequest.cancelRequest}
        />
      )}
      {route !== null && <RouteSummary route={route} icon={MODE_ICONS[mode]} />}
      {failure !== null && (
        <RequestFailureNotice
          failure={failure}
          title={t(`map.routeFailures.${failure}.title`)}
          message={t(`map.routeFailures.${failure}.message`)}
          onRetry={routeRequest.retryRequest}
        />
      )}
    </>
  );
}
