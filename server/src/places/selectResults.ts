import type {Place} from '@bonparat/contract';

import type {IndexedPlace} from './indexFormat';
import type {RankedPlace} from './ranking';

const MAX_RESULT_COUNT = 10;

// Above the highest distance cost and below that of a typo: an exact match hides
// corrected spellings, but a near branch hides no distant one.
const MAX_COST_ABOVE_BEST = 1.1;

function formatPlace(place: IndexedPlace): Place {
  const streetLine = `${place.street} ${place.houseNumber}`.trim();
  const cityLine = `${place.postcode} ${place.city}`.trim();
  return {
    name: place.name || streetLine,
    address: [streetLine, cityLine].filter(Boolean).join(', '),
    lat: place.lat,
    lng: place.lng,
    placeRef: place.placeRef,
  };
}

/** A building and its entrance often repeat one address under two ids. */
function isDuplicate(place: IndexedPlace, other: IndexedPlace): boolean {
  const areAddresses =
    place.kind === 'street' && other.kind === 'street' && place.postcode !== '';
  return (
    place.placeRef === other.placeRef ||
    (areAddresses && formatPlace(place).address === formatPlace(other).address)
  );
}

function getTextLength({place}: RankedPlace): number {
  return place.name.length + place.street.length;
}

/** Returns the best distinct places. At equal cost, the one with the least untyped text is first. */
export function selectResults(rankedPlaces: RankedPlace[]): Place[] {
  const sortedPlaces = rankedPlaces.toSorted(
    (left, right) =>
      left.cost - right.cost || getTextLength(left) - getTextLength(right),
  );
  const results: IndexedPlace[] = [];
  for (const {place, cost} of sortedPlaces) {
    if (
      results.length === MAX_RESULT_COUNT ||
      cost > sortedPlaces[0].cost + MAX_COST_ABOVE_BEST
    ) {
      break;
    }
    if (!results.some(result => isDuplicate(place, result))) {
      results.push(place);
    }
  }
  return results.map(formatPlace);
}
