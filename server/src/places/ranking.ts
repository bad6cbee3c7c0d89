import {type Coordinates, getDistanceMeters} from '../geometry';
import {getHouseNumberCost} from './houseNumbers';
import type {AddressPoint, IndexedPlace} from './indexFormat';
import type {PlaceMatch, WordMatch} from './matchPlace';
import type {PlaceIndex} from './PlaceIndex';

/** A place with the sum of its word, type and distance costs; the lowest ranks first. */
export interface RankedPlace {
  place: IndexedPlace;
  cost: number;
}

/** The cost of a result by what the query says about it. */
export const MATCH_TYPE_COSTS = {
  shop: 0,
  house: 0.05,
  street: 0.5,
  shopOnStreet: 0.75,
  localityOnly: 1,
};

const UNMATCHED_WORD_COSTS = {stopWord: 0.35, number: 0.8, keyword: 1.5};
const PARTIAL_STREET_COST = 0.2;
const HALF_COST_DISTANCE_METERS = 10_000;
const MAX_HOUSE_DISTANCE_METERS = 3_000;

/** Returns a cost from 0 to 1 that separates near places more than distant ones. */
function getDistanceCost(position: Coordinates, place: Coordinates): number {
  const distanceMeters = getDistanceMeters(position, place);
  return distanceMeters / (distanceMeters + HALF_COST_DISTANCE_METERS);
}

function hasStreetWord(wordMatches: WordMatch[]): boolean {
  return wordMatches.some(({streetCost}) => streetCost < Infinity);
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

function getMatchTypeCost(
  {place, wordMatches, hasWholeStreet}: PlaceMatch,
  hasHouseNumber: boolean,
): number {
  if (
    wordMatches.every(
      match => Math.min(match.nameCost, match.streetCost) === Infinity,
    )
  ) {
    return MATCH_TYPE_COSTS.localityOnly;
  }
  if (place.kind === 'street') {
    return (
      MATCH_TYPE_COSTS[hasHouseNumber ? 'house' : 'street'] +
      (hasWholeStreet ? 0 : PARTIAL_STREET_COST)
    );
  }
  const hasName = wordMatches.some(
    match => match.nameCost < Math.min(match.streetCost, match.localityCost),
  );
  return hasName || (hasWholeStreet && hasHouseNumber)
    ? MATCH_TYPE_COSTS.shop
    : MATCH_TYPE_COSTS.shopOnStreet;
}

/** Returns the cost of `match`. A street becomes one of its houses if the query has its number. */
export function rankMatch(
  placeIndex: PlaceIndex,
  match: PlaceMatch,
  position: Coordinates | null,
): RankedPlace {
  const {wordMatches} = match;
  const typedNumber = findTypedNumber(wordMatches);
  const place =
    typedNumber && match.place.kind === 'street' && hasStreetWord(wordMatches)
      ? {...match.place, ...findHouse(placeIndex, match.place, typedNumber)}
      : match.place;
  const houseNumberCost = typedNumber
    ? getHouseNumberCost(typedNumber, place.houseNumber)
    : Infinity;

  let cost = getMatchTypeCost(match, houseNumberCost < Infinity);
  for (const {word, lowestCost} of wordMatches) {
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
