import {getLongitudeScale, METERS_PER_DEGREE} from '@bonparat/contract';
import Database from 'libsql';

import type {AddressPoint, IndexedPlace} from '../places/indexFormat';
import {getStreetKey} from '../places/terms';
import type {ReportProgress} from './progress';

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  PRAGMA synchronous = OFF;
  PRAGMA temp_store = FILE;
  PRAGMA cache_size = -200000;
  CREATE TABLE points (
    id INTEGER PRIMARY KEY, kind TEXT, placeRef TEXT, name TEXT, brand TEXT, street TEXT,
    streetKey TEXT, houseNumber TEXT, postcode TEXT, city TEXT, suburb TEXT,
    lat REAL, lng REAL, lngScale REAL
  );
  BEGIN;
`;

const INSERT_SQL = `
  INSERT INTO points VALUES (
    NULL, :kind, :placeRef, :name, :brand, :street, :streetKey, :houseNumber, :postcode, :city,
    :suburb, :lat, :lng, :lngScale
  )`;

// The house number is never copied: that of the nearest address is wrong half the time.
// Small radii come first, because a large one holds thousands of addresses in a city.
const COMPLETIONS = [
  {column: 'street', radiiMeters: [150], isForShopsOnly: true},
  {column: 'suburb', radiiMeters: [150], isForShopsOnly: true},
  {
    column: 'postcode',
    radiiMeters: [40, 150, 500, 2000],
    isForShopsOnly: false,
  },
  {column: 'city', radiiMeters: [40, 150, 500, 2000], isForShopsOnly: false},
];

// One row for each street and postcode: the road segment nearest to the center, or an address
// if no road has the name. Without a postcode, a 0.1° grid keeps distant namesakes apart.
const PLACES_SQL = `
  WITH streetPoints AS (
    SELECT *, iif(postcode = '', round(lat, 1) || ' ' || round(lng, 1), postcode) AS area
    FROM points WHERE kind = 'street' AND streetKey != ''
  ), offsets AS (
    SELECT id, streetKey, city, area, houseNumber != '' AS isAddress,
      lat - avg(lat) OVER street AS north, lng - avg(lng) OVER street AS east,
      max(suburb) OVER street AS suburb
    FROM streetPoints WINDOW street AS (PARTITION BY streetKey, city, area)
  ), selection AS (
    SELECT id, suburb, min(isAddress + north * north + east * east)
    FROM offsets GROUP BY streetKey, city, area
    UNION ALL SELECT id, suburb, 0 FROM points WHERE kind = 'shop'
  )
  SELECT kind, placeRef, name, brand, street, iif(kind = 'shop', houseNumber, '') AS houseNumber,
    postcode, city, selection.suburb, lat, lng
  FROM selection JOIN points USING (id) ORDER BY kind, lat`;

const HOUSES_SQL = `
  SELECT placeRef, street, houseNumber, postcode, city, lat, lng FROM points
  WHERE kind = 'street' AND houseNumber != '' ORDER BY streetKey, city`;

function getCopyFromNearestSql(
  column: string,
  radiusMeters: number,
  isForShopsOnly: boolean,
): string {
  const radius = radiusMeters / METERS_PER_DEGREE;
  return `
    UPDATE points SET ${column} = coalesce((
      SELECT value FROM (
        SELECT ${column} AS value, minLat - lat AS north, (minLng - lng) * lngScale AS east
        FROM addresses
        WHERE maxLat >= lat - ${radius} AND minLat <= lat + ${radius}
          AND maxLng >= lng - ${radius} / lngScale AND minLng <= lng + ${radius} / lngScale
      ) WHERE value != '' ORDER BY north * north + east * east LIMIT 1
    ), '') WHERE ${column} = '' AND (kind = 'shop' OR NOT ${isForShopsOnly})`;
}

/** Holds the exported points on disk, so that memory use does not grow with the input. */
export class StagingDatabase {
  private readonly database: Database.Database;
  private readonly insertStatement: Database.Statement;

  constructor(databasePath: string) {
    this.database = new Database(databasePath);
    this.database.exec(SCHEMA);
    this.insertStatement = this.database.prepare(INSERT_SQL);
  }

  addPoint(point: IndexedPlace): void {
    this.insertStatement.run({
      ...point,
      streetKey: getStreetKey(point.street),
      lngScale: getLongitudeScale(point.lat),
    });
  }

  /** Fills in each missing part of an address from the nearest address that has one. */
  completeAddresses(reportProgress: ReportProgress): void {
    reportProgress('Indexing addresses by position');
    // The R*Tree keeps the tagged values, so a copied value is never copied on.
    this.database.exec(`
      CREATE VIRTUAL TABLE addresses USING rtree(
        id, minLat, maxLat, minLng, maxLng, +street, +suburb, +postcode, +city
      );
      INSERT INTO addresses SELECT id, lat, lat, lng, lng, street, suburb, postcode, city FROM points
      WHERE kind = 'street' AND houseNumber != ''`);
    for (const {column, radiiMeters, isForShopsOnly} of COMPLETIONS) {
      reportProgress(`Completing addresses without a ${column}`);
      for (const radiusMeters of radiiMeters) {
        this.database.exec(
          getCopyFromNearestSql(column, radiusMeters, isForShopsOnly),
        );
      }
    }
  }

  /** Returns the shops and streets, ordered by kind and latitude. */
  readPlaces(): Iterable<IndexedPlace> {
    return this.database
      .prepare(PLACES_SQL)
      .iterate() as Iterable<IndexedPlace>;
  }

  readHouses(): Iterable<AddressPoint> {
    return this.database
      .prepare(HOUSES_SQL)
      .iterate() as Iterable<AddressPoint>;
  }

  close(): void {
    this.database.close();
  }
}
