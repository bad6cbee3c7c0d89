import type {LocationService} from '../../src/services/LocationService';
import {SHOPPER_POSITION} from '../town/landmarks';

const POSITION_OUTSIDE_TOWN = {lat: 50.96, lng: 10.23};

/**
 * Reports a position in the fictional town once the permission was requested.
 * The page's `location` parameter selects another case: `denied`, `unavailable` or `outside`.
 */
export function createLocationStandIn(query: URLSearchParams): LocationService {
  const problem = query.get('location');
  let isGranted = false;
  return {
    hasPermission: async () => isGranted,
    async requestPermission() {
      isGranted = problem !== 'denied';
      return isGranted;
    },
    async getPosition() {
      if (problem === 'unavailable') {
        throw new Error('getPosition failed because location is "unavailable"');
      }
      return problem === 'outside' ? POSITION_OUTSIDE_TOWN : SHOPPER_POSITION;
    },
  };
}
