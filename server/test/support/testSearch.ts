import type {Coordinates} from '@bonparat/contract';

import {createTemporaryDirectory} from '../../../dev/server/temporaryDirectory';
import {getPlaceIndexPath} from '../../src/geoData';
import {buildPlaceIndex} from '../../src/import/buildPlaceIndex';
import {PlaceIndex} from '../../src/places/PlaceIndex';
import {searchPlaces} from '../../src/places/searchPlaces';

export type Search = Awaited<ReturnType<typeof buildSearch>>;

let lastNodeId = 0;

/** Returns a node as `osmium export` writes it. */
export function createNode(
  lat: number,
  lng: number,
  tags: Record<string, string>,
) {
  lastNodeId += 1;
  return JSON.stringify({
    geometry: {type: 'Point', coordinates: [lng, lat]},
    properties: {'@type': 'node', '@id': lastNodeId, ...tags},
  });
}

/** Returns the tags of an address written as "Hauptstraße 1, 12345 Neustadt". */
function getAddressTags(address: string) {
  const [, street, houseNumber, postcode, city] =
    /^(.+) (\S+), (\d+) (.+)$/.exec(address)!;
  return {
    'addr:street': street,
    'addr:housenumber': houseNumber,
    'addr:postcode': postcode,
    'addr:city': city,
  };
}

export function createHouse(lat: number, lng: number, address: string) {
  return createNode(lat, lng, getAddressTags(address));
}

export function createShop(
  lat: number,
  lng: number,
  name: string,
  address?: string,
) {
  return createNode(lat, lng, {
    shop: 'supermarket',
    name,
    ...(address ? getAddressTags(address) : {}),
  });
}

/** Imports `featureLines` and returns a function that searches them. */
export async function buildSearch(featureLines: string[]) {
  const geoDataDirectory = createTemporaryDirectory();
  await buildPlaceIndex(featureLines, geoDataDirectory, () => {});
  const placeIndex = new PlaceIndex(getPlaceIndexPath(geoDataDirectory));
  return (query: string, position: Coordinates | null = null) =>
    searchPlaces(placeIndex, query, position);
}
