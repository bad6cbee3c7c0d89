import assert from 'node:assert/strict';
import {it} from 'node:test';

import {readTownFeatureLines} from '../../../dev/server/townData';
import {
  buildSearch,
  createHouse,
  createNode,
  createShop,
} from '../support/testSearch';

it('copies street, postcode and city from the nearest address, but not its number', async () => {
  const search = await buildSearch([
    createHouse(50.0008, 10, 'Fernweg 1, 11111 Altstadt'),
    createHouse(50, 10.001, 'Nahweg 2, 22222 Neustadt'),
    createShop(50, 10, 'NORMA'),
  ]);

  assert.equal(search('norma')[0].address, 'Nahweg, 22222 Neustadt');
});

it('copies only postcode and city from an address 1 km away', async () => {
  const search = await buildSearch([
    createHouse(50.009, 10, 'Fernweg 1, 11111 Altstadt'),
    createShop(50, 10, 'NORMA'),
  ]);

  assert.equal(search('norma')[0].address, '11111 Altstadt');
});

it('leaves the address empty if none is within 2 km', async () => {
  const search = await buildSearch([
    createHouse(50.1, 10, 'Fernweg 1, 11111 Altstadt'),
    createShop(50, 10, 'NORMA'),
  ]);

  assert.equal(search('norma')[0].address, '');
});

it('puts a shop that is mapped as a building at its center', async () => {
  const search = await buildSearch(await readTownFeatureLines());

  const [{placeRef, lat, lng}] = search('aldi');

  assert.deepEqual([placeRef, lat, lng], ['way/9011', 51.00347, 10.30693]);
});

it('finds a shop by its brand', async () => {
  const search = await buildSearch([
    createNode(50, 10, {shop: 'supermarket', name: 'Huber', brand: 'EDEKA'}),
  ]);

  assert.equal(search('edeka')[0].name, 'Huber');
});

it('skips shops that take no bottles', async () => {
  const search = await buildSearch([
    createNode(50, 10, {shop: 'shoes', name: 'Huber'}),
  ]);

  assert.deepEqual(search('huber'), []);
});

it('merges the spellings of a street into one result', async () => {
  const search = await buildSearch([
    createHouse(50, 10, 'Kölner Straße 1, 11111 Altstadt'),
    createHouse(50, 10.001, 'Kölnerstr. 3, 11111 Altstadt'),
  ]);

  assert.equal(search('kölner straße').length, 1);
});

it('keeps distant streets of one name apart if they have no address', async () => {
  const tags = {highway: 'residential', name: 'Waldweg'};
  const search = await buildSearch([
    createNode(48, 10, tags),
    createNode(53, 10, tags),
  ]);

  assert.equal(search('waldweg').length, 2);
});

it('finds a house in a village without street names', async () => {
  const search = await buildSearch([
    createNode(47, 13, {'addr:place': 'Oberdorf', 'addr:housenumber': '17'}),
  ]);

  assert.equal(search('oberdorf 17')[0].address, 'Oberdorf 17');
});
