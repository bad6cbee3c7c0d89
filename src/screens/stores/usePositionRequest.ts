import type {Coordinates} from '@bonparat/contract';
import {useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import type {LocationService} from '../../services/LocationService';

type PositionFailure = 'denied' | 'unavailable' | 'cancelled';

type PositionStatus = 'idle' | 'locating' | PositionFailure;

export interface PositionRequest {
  status: PositionStatus;
  requestPosition(): void;
  cancelRequest(): void;
}

async function getPositionOrFailure(
  location: LocationService,
): Promise<Coordinates | PositionFailure> {
  try {
    return (await location.requestPermission())
      ? await location.getPosition()
      : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the permission and reads the position while the status is `locating`. */
export function usePositionRequest(
  initialStatus: 'idle' | 'locating',
  onPosition: (position: Coordinates) => void,
): PositionRequest {
  const {appState, location} = useServices();
  const [status, setStatus] = useState<PositionStatus>(initialStatus);
  const handlePosition = useEffectEvent(onPosition);

  useEffect(() => {
    if (status !== 'locating') {
      return;
    }
    let isCurrent = true;
    getPositionOrFailure(location).then(result => {
      if (!isCurrent) {
        return;
      }
      if (typeof result === 'string') {
        setStatus(result);
      } else {
        setStatus('idle');
        handlePosition(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [location, status]);

  // Continues when the shopper returns from granting the permission in the system settings.
  useEffect(() => {
    if (status !== 'denied') {
      return;
    }
    return appState.addChangeListener(async isActive => {
      if (isActive && (await location.hasPermission())) {
        setStatus('locating');
      }
    });
  }, [appState, location, status]);

  return {
    status,
    requestPosition: () => setStatus('locating'),
    cancelRequest: () => setStatus('cancelled'),
  };
}
