import type {Coordinates} from '@bonparat/contract';

import type {IndexedPlace} from '../places/indexFormat';

export const SHOP_TYPES = [
  'supermarket',
  'convenience',
  'beverages',
  'chemist',
];

export const STREET_TYPES = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'pedestrian',
  'service',
  'footway',
];

type Position = [lng: number, lat: number];

type Geometry =
  | {type: 'Point'; coordinates: Position}
  | {type: 'LineString'; coordinates: Position[]}
  | {type: 'MultiPolygon'; coordinates: Position[][][]};

interface Feature {
  geometry: Geometry;
  properties: Partial<Record<string, string>>;
}

function getMidpoint(values: number[]): number {
  return Number(((Math.min(...values) + Math.max(...values)) / 2).toFixed(7));
}

/** Returns a point on a line, or the center of an area. */
function getCenter({type, coordinates}: Geometry): Coordinates {
  if (type === 'MultiPolygon') {
    const [[outerRing]] = coordinates;
    return {
      lat: getMidpoint(outerRing.map(([, lat]) => lat)),
      lng: getMidpoint(outerRing.map(([lng]) => lng)),
    };
  }
  const [lng, lat] =
    type === 'Point'
      ? coordinates
      : coordinates[Math.floor(coordinates.length / 2)];
  return {lat, lng};
}

/**
 * Returns the points that a line of `osmium export` describes. Road segments and addresses are
 * both points of a street, so a shop with its own address gives two.
 */
export function parseFeature(line: string): IndexedPlace[] {
  const {geometry, properties}: Feature = JSON.parse(line);
  const {name = '', brand = '', shop = '', highway = ''} = properties;
  const point: IndexedPlace = {
    kind: 'street',
    placeRef: `${properties['@type']}/${properties['@id']}`,
    name: '',
    brand: '',
    // A village without street names numbers its houses by `addr:place`.
    street: properties['addr:street'] ?? properties['addr:place'] ?? '',
    houseNumber: properties['addr:housenumber'] ?? '',
    postcode: properties['addr:postcode'] ?? '',
    city: properties['addr:city'] ?? '',
    suburb: properties['addr:suburb'] ?? '',
    ...getCenter(geometry),
  };

  const points: IndexedPlace[] = [];
  if (SHOP_TYPES.includes(shop) && (name || brand)) {
    const houseNumber = point.street ? point.houseNumber : '';
    points.push({
      ...point,
      kind: 'shop',
      name: name || brand,
      brand,
      houseNumber,
    });
  }
  if (point.street && point.houseNumber) {
    points.push(point);
  } else if (STREET_TYPES.includes(highway) && name) {
    points.push({...point, street: name, houseNumber: ''});
  }
  return points;
}
