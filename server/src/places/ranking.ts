import {type Coordinates, getDistanceMeters} from '@bonparat/contract';

import {getHouseNumberCost} from './houseNumbers';
import type {AddressPoint, IndexedPlace} from './indexFormat';
import {
  hasAddress,
  hasShopName,
  type PlaceMatch,
  type WordMatch,
} from './matchPlace';
import type {PlaceIndex} from './PlaceIndex';

/** A place with the sum of its word, type and distance costs; the lowest ranks first. */
export interface RankedPlace {
  place: IndexedPlace;
  cost: number;
}

/** The cost of a result by what the query says about it. */
const MATCH_TYPE_COSTS = {
  shop: 0,
  house: 0.05,
  street: 0.5,
  shopOnStreet: 0.75,
  shopInLocality: 0.8,
  streetInLocality: 1.3,
};

const UNMATCHED_WORD_COSTS = {stopWord: 0.35, number: 0.8, keyword: 1.5};
const PARTIAL_STREET_COST = 0.2;
// Below the cost of a prefix: the street in "Essen" precedes the house in "Essenbach".
const UNMAPPED_HOUSE_COST = 0.2;
const HALF_COST_DISTANCE_METERS = 10_000;
const MAX_HOUSE_DISTANCE_METERS = 3_000;

/** Returns a cost from 0 to 1 that separates near places more than distant ones. */
function getDistanceCost(position: Coordinates, place: Coordinates): number {
  const distanceMeters = getDistanceMeters(position, place);
  return distanceMeters / (distanceMeters + HALF_COST_DISTANCE_METERS);
}

/** Skips a number that is the postcode or part of a name, as in "Straße des 17. Juni 135". */
function findTypedNumber(wordMatches: WordMatch[]): string | undefined {
  return wordMatches.find(
    ({word, lowestCost}) => lowestCost > 0 && /^\d{1,4}[a-z]?$/.test(word.text),
  )?.word.text;
}

function findHouse(
  placeIndex: PlaceIndex,
  street: IndexedPlace,
  typedNumber: string,
): AddressPoint | undefined {
  // A street can continue in the next postcode, but a city can also have two streets of one name.
  return placeIndex
    .findHouses(street, parseInt(typedNumber, 10))
    .filter(
      house =>
        house.postcode === street.postcode ||
        getDistanceMeters(street, house) < MAX_HOUSE_DISTANCE_METERS,
    )
    .sort(
      (left, right) =>
        getHouseNumberCost(typedNumber, left.houseNumber) -
          getHouseNumberCost(typedNumber, right.houseNumber) ||
        getDistanceMeters(street, left) - getDistanceMeters(street, right),
    )[0];
}

/** Returns the cost of `typedNumber`, and for a street the house with that number. */
function matchHouseNumber(
  placeIndex: PlaceIndex,
  match: PlaceMatch,
  typedNumber: string,
): RankedPlace {
  const {place, wordMatches} = match;
  if (place.kind === 'shop') {
    return {place, cost: getHouseNumberCost(typedNumber, place.houseNumber)};
  }
  const hasStreetWord = wordMatches.some(
    ({streetCost}) => streetCost < Infinity,
  );
  const house = hasStreetWord && findHouse(placeIndex, place, typedNumber);
  if (!house) {
    return {place, cost: hasAddress(match) ? UNMAPPED_HOUSE_COST : Infinity};
  }
  return {
    place: {...place, ...house},
    cost: getHouseNumberCost(typedNumber, house.houseNumber),
  };
}

function getMatchTypeCost(match: PlaceMatch, hasHouseNumber: boolean): number {
  const {place, wordMatches, hasWholeStreet} = match;
  if (
    wordMatches.every(
      ({nameCost, streetCost}) => Math.min(nameCost, streetCost) === Infinity,
    )
  ) {
    return MATCH_TYPE_COSTS[
      place.kind === 'shop' ? 'shopInLocality' : 'streetInLocality'
    ];
  }
  if (place.kind === 'street') {
    return (
      MATCH_TYPE_COSTS[hasHouseNumber ? 'house' : 'street'] +
      (hasWholeStreet ? 0 : PARTIAL_STREET_COST)
    );
  }
  return hasShopName(match) || (hasWholeStreet && hasHouseNumber)
    ? MATCH_TYPE_COSTS.shop
    : MATCH_TYPE_COSTS.shopOnStreet;
}

export function rankMatch(
  placeIndex: PlaceIndex,
  match: PlaceMatch,
  position: Coordinates | null,
): RankedPlace {
  const typedNumber = findTypedNumber(match.wordMatches);
  const {place, cost: houseNumberCost} = typedNumber
    ? matchHouseNumber(placeIndex, match, typedNumber)
    : {place: match.place, cost: Infinity};

  let cost = getMatchTypeCost(match, houseNumberCost < Infinity);
  for (const {word, lowestCost} of match.wordMatches) {
    const wordCost =
      word.text === typedNumber
        ? Math.min(lowestCost, houseNumberCost)
        : lowestCost;
    cost += wordCost < Infinity ? wordCost : UNMATCHED_WORD_COSTS[word.role];
  }
  return {
    place,
    cost: cost + (position ? getDistanceCost(position, place) : 0),
  };
}
