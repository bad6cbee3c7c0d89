import type {Coordinates} from '@bonparat/contract';
import {useEffect, useState} from 'react';

import {useServices} from '../../../context/ServicesContext';

/** Reads the position once if the permission is already granted. Never shows a prompt. */
export function useGrantedPosition(): Coordinates | null {
  const {location} = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    location
      .hasPermission()
      .then(isGranted => (isGranted ? location.getPosition() : null))
      // The position only ranks results, so search continues without it.
      .catch(() => null)
      .then(setPosition);
  }, [location]);

  return position;
}
