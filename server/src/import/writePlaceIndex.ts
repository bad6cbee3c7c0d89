import Database from 'libsql';

import {listHouseNumbers} from '../places/houseNumbers';
import {
  type AddressPoint,
  getMinPlaceId,
  INDEX_SCHEMA,
  type IndexedPlace,
} from '../places/indexFormat';
import {getPlaceTerms, getStreetKey} from '../places/terms';
import {createProgressCounter, type ReportProgress} from './progress';

interface IndexContent {
  /** Ordered by kind and latitude. */
  places: Iterable<IndexedPlace>;
  houses: Iterable<AddressPoint>;
}

const FINALIZE_SQL = `
  INSERT INTO placeTerms(placeTerms) VALUES ('optimize');
  INSERT INTO termGroups
    SELECT length(term), group_concat(term, '') FROM vocabulary
    WHERE term NOT GLOB '*[0-9]*' GROUP BY length(term), substr(term, 1, 1);
  COMMIT;
`;

function insertPlaces(
  database: Database.Database,
  places: Iterable<IndexedPlace>,
  countPlace: () => void,
): void {
  const placeStatement = database.prepare(`
    INSERT INTO places VALUES (
      :id, :kind, :name, :brand, :street, :houseNumber, :postcode, :city, :suburb, :lat, :lng, :placeRef
    )`);
  const termStatement = database.prepare(
    'INSERT INTO placeTerms(rowid, name, street, locality) VALUES (?, ?, ?, ?)',
  );
  let id = 0;
  for (const place of places) {
    id = Math.max(id + 1, getMinPlaceId(place.kind, place.lat));
    const {name, street, locality} = getPlaceTerms(place);
    placeStatement.run({...place, id});
    termStatement.run(
      BigInt(id),
      name.join(' '),
      street.join(' '),
      locality.join(' '),
    );
    countPlace();
  }
}

function insertHouses(
  database: Database.Database,
  houses: Iterable<AddressPoint>,
  countHouse: () => void,
): void {
  const statement = database.prepare(`
    INSERT OR IGNORE INTO houses VALUES (
      :streetKey, :city, :number, :placeRef, :street, :houseNumber, :postcode, :lat, :lng
    )`);
  for (const house of houses) {
    const streetKey = getStreetKey(house.street);
    for (const number of listHouseNumbers(house.houseNumber)) {
      statement.run({...house, streetKey, number});
    }
    countHouse();
  }
}

export function writePlaceIndex(
  indexPath: string,
  {places, houses}: IndexContent,
  reportProgress: ReportProgress,
): void {
  const database = new Database(indexPath);
  try {
    database.exec(`${INDEX_SCHEMA} BEGIN;`);
    insertPlaces(
      database,
      places,
      createProgressCounter('Writing shops and streets', reportProgress),
    );
    insertHouses(
      database,
      houses,
      createProgressCounter('Writing house numbers', reportProgress),
    );
    database.exec(FINALIZE_SQL);
  } finally {
    database.close();
  }
}
