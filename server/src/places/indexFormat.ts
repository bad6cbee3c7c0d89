import type {Coordinates} from '@bonparat/contract';

/** Increment when the schema or the terms change, so that an old index is refused. */
export const INDEX_VERSION = 1;

export const PLACE_KINDS = ['shop', 'street'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

/** An OpenStreetMap object with its address. An unknown part is an empty string. */
export interface AddressPoint extends Coordinates {
  placeRef: string;
  street: string;
  houseNumber: string;
  postcode: string;
  city: string;
}

/** A shop, or the part of a street within one postcode, which has no `name` or `brand`. */
export interface IndexedPlace extends AddressPoint {
  kind: PlaceKind;
  name: string;
  brand: string;
  suburb: string;
}

// Without a prefix index FTS5 merges all matches before it returns the first one.
// Length 7 covers "strasse", the most frequent term.
export const INDEX_SCHEMA = `
  CREATE TABLE places (
    id INTEGER PRIMARY KEY, kind TEXT, name TEXT, brand TEXT, street TEXT, houseNumber TEXT,
    postcode TEXT, city TEXT, suburb TEXT, lat REAL, lng REAL, placeRef TEXT
  );
  CREATE VIRTUAL TABLE placeTerms USING fts5(
    name, street, locality,
    content='', columnsize=0, detail=column, tokenize=ascii, prefix='2 3 4 5 6 7'
  );
  CREATE VIRTUAL TABLE vocabulary USING fts5vocab(placeTerms, row);
  CREATE TABLE termGroups (termLength INTEGER, concatenatedTerms TEXT);
  CREATE TABLE houses (
    streetKey TEXT, city TEXT, number INTEGER, placeRef TEXT,
    street TEXT, houseNumber TEXT, postcode TEXT, lat REAL, lng REAL,
    PRIMARY KEY (streetKey, city, number, placeRef)
  ) WITHOUT ROWID;
  PRAGMA user_version = ${INDEX_VERSION};
`;

const IDS_PER_DEGREE = 1_000_000;
const IDS_PER_KIND = 200 * IDS_PER_DEGREE;

/**
 * Returns the lowest id of a place of `kind` at `lat`. Ids ascend by kind and latitude, because
 * FTS5 reads a rowid range quickly but cannot sort by distance without visiting every match.
 */
export function getMinPlaceId(kind: PlaceKind, lat: number): number {
  return (
    PLACE_KINDS.indexOf(kind) * IDS_PER_KIND +
    Math.round((lat + 90) * IDS_PER_DEGREE)
  );
}
