import {pathToFileURL} from 'node:url';
import {type Coordinates, getLongitudeScale} from '@bonparat/contract';
import Database from 'libsql';

import {
  type AddressPoint,
  getMinPlaceId,
  INDEX_VERSION,
  type IndexedPlace,
  type PlaceKind,
} from './indexFormat';
import {getStreetKey} from './terms';
import {type TermGroup, Vocabulary} from './Vocabulary';

export const MAX_CANDIDATE_COUNT = 30;

// Bounds the work for a frequent word, whatever the size of the index.
const MAX_SCANNED_MATCH_COUNT = 400;

function selectMatchingIds(range: string, order: 'ASC' | 'DESC'): string {
  return `SELECT id FROM (
    SELECT rowid AS id FROM placeTerms
    WHERE placeTerms MATCH :expression AND rowid BETWEEN ${range}
    ORDER BY rowid ${order} LIMIT ${MAX_SCANNED_MATCH_COUNT}
  )`;
}

const SHORTEST_PLACES_SQL = `
  SELECT * FROM places WHERE id IN (${selectMatchingIds(
    ':minId AND :maxId',
    'ASC',
  )})
  ORDER BY length(name) + length(street) LIMIT ${MAX_CANDIDATE_COUNT}`;

// Scans north and south from the position's latitude.
const NEAREST_PLACES_SQL = `
  SELECT * FROM places WHERE id IN (
    ${selectMatchingIds(':positionId AND :maxId', 'ASC')} UNION ALL
    ${selectMatchingIds(':minId AND :positionId', 'DESC')}
  )
  ORDER BY (lat - :lat) * (lat - :lat) + (lng - :lng) * (lng - :lng) * :lngScale * :lngScale
  LIMIT ${MAX_CANDIDATE_COUNT}`;

const HOUSES_SQL =
  'SELECT * FROM houses WHERE streetKey = ? AND city = ? AND number = ?';

function openDatabase(indexPath: string): Database.Database {
  try {
    // libsql ignores its `readonly` option.
    const database = new Database(`${pathToFileURL(indexPath)}?mode=ro`);
    const [version] = database.prepare('PRAGMA user_version').pluck().all();
    if (version !== INDEX_VERSION) {
      throw new Error(`expected version ${INDEX_VERSION}, found ${version}`);
    }
    return database;
  } catch (error) {
    throw new Error(
      `cannot read ${indexPath} (${
        (error as Error).message
      }); run "npm run import-osm" again`,
    );
  }
}

/** Read access to the SQLite file that the importer writes. */
export class PlaceIndex {
  readonly vocabulary: Vocabulary;
  private readonly database: Database.Database;
  private readonly shortestPlacesStatement: Database.Statement;
  private readonly nearestPlacesStatement: Database.Statement;
  private readonly housesStatement: Database.Statement;

  constructor(indexPath: string) {
    this.database = openDatabase(indexPath);
    this.shortestPlacesStatement = this.database.prepare(SHORTEST_PLACES_SQL);
    this.nearestPlacesStatement = this.database.prepare(NEAREST_PLACES_SQL);
    this.housesStatement = this.database.prepare(HOUSES_SQL);
    this.vocabulary = new Vocabulary(
      this.database.prepare('SELECT * FROM termGroups').all() as TermGroup[],
    );
  }

  /** Returns matches of an FTS5 query: the nearest, or without `position` the shortest names. */
  findPlaces(
    expression: string,
    kind: PlaceKind,
    position: Coordinates | null,
  ): IndexedPlace[] {
    // libsql binds a number as REAL, and FTS5 seeks only to a rowid bound of type INTEGER.
    const parameters = {
      expression,
      minId: BigInt(getMinPlaceId(kind, -90)),
      maxId: BigInt(getMinPlaceId(kind, 90)),
    };
    if (!position) {
      return this.shortestPlacesStatement.all(parameters) as IndexedPlace[];
    }
    return this.nearestPlacesStatement.all({
      ...parameters,
      positionId: BigInt(getMinPlaceId(kind, position.lat)),
      lat: position.lat,
      lng: position.lng,
      lngScale: getLongitudeScale(position.lat),
    }) as IndexedPlace[];
  }

  /** Returns the addresses with `number` in every street of the same name and city. */
  findHouses({street, city}: IndexedPlace, number: number): AddressPoint[] {
    return this.housesStatement.all(
      getStreetKey(street),
      city,
      number,
    ) as AddressPoint[];
  }

  close(): void {
    this.database.close();
  }
}
