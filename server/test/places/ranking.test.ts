import assert from 'node:assert/strict';
import {it} from 'node:test';
import {getDistanceMeters} from '@bonparat/contract';
import fc from 'fast-check';

import {buildSearch, createHouse, createShop} from '../support/testSearch';

it('finds the nearest of more branches than one query scans', async () => {
  const branches = Array.from({length: 2500}, (_, index) => ({
    lat: 48 + index * 0.002,
    lng: 7 + ((index * 37) % 100) * 0.07,
  }));
  const search = await buildSearch(
    branches.map(({lat, lng}) => createShop(lat, lng, 'REWE')),
  );
  const positions = fc.record({
    lat: fc.integer({min: 4700, max: 5400}).map(value => value / 100),
    lng: fc.integer({min: 600, max: 1500}).map(value => value / 100),
  });

  fc.assert(
    fc.property(positions, position => {
      const [place] = search('rewe', position);
      const distances = branches.map(branch =>
        getDistanceMeters(position, branch),
      );
      assert.equal(getDistanceMeters(position, place), Math.min(...distances));
    }),
    {seed: 1, numRuns: 30},
  );
});

it('finds a whole word among many nearer prefix matches', async () => {
  const kiosks = Array.from({length: 50}, () =>
    createShop(50, 10, 'Sparkiosk'),
  );
  const search = await buildSearch([...kiosks, createShop(50.01, 10, 'SPAR')]);

  assert.equal(search('spar', {lat: 50, lng: 10})[0].name, 'SPAR');
});

it('lists a distant branch after a near one', async () => {
  const search = await buildSearch([
    createShop(54, 10, 'REWE'),
    createShop(48, 10, 'REWE Huber'),
  ]);

  const names = search('rewe', {lat: 48, lng: 10}).map(place => place.name);

  assert.deepEqual(names, ['REWE Huber', 'REWE']);
});

it('lists shops before streets if the query is only a postcode', async () => {
  const search = await buildSearch([
    createHouse(50, 10, 'Hof 1, 12345 Neustadt'),
    createShop(50, 10, 'REWE'),
  ]);

  assert.equal(search('12345')[0].name, 'REWE');
});

it('lists an address once if two objects have it', async () => {
  const search = await buildSearch([
    createHouse(50, 10, 'Hof 1, 12345 Neustadt'),
    createHouse(50.001, 10, 'Hof 1, 12345 Neustadt'),
    createHouse(50.002, 10, 'Hof 3, 12346 Neustadt'),
    createHouse(49.999, 10, 'Hof 5, 12344 Neustadt'),
  ]);

  assert.equal(
    search('hof 1').filter(place => place.name === 'Hof 1').length,
    1,
  );
});

it('prefers a near misspelled shop to a distant street of that spelling', async () => {
  const search = await buildSearch([
    createShop(53, 10, 'Lidl'),
    createHouse(48, 11, 'Lidelstraße 1, 86633 Neuburg'),
  ]);

  assert.equal(search('lidel', {lat: 53, lng: 10})[0].name, 'Lidl');
});

it('prefers the typed city to a near one of similar spelling', async () => {
  const search = await buildSearch([
    createHouse(53.5, 10, 'Hauptstraße 5, 20095 Hamburg'),
    createHouse(49.3, 7.3, 'Hauptstraße 5, 66424 Homburg'),
  ]);

  assert.match(
    search('Hauptstraße 5 Homburg', {lat: 53.5, lng: 10})[0].address,
    /Homburg/,
  );
});

it('does not read the city as a prefix of the street', async () => {
  const search = await buildSearch([
    createHouse(52.4, 13, 'Berliner Straße 5, 14467 Potsdam'),
  ]);

  assert.deepEqual(search('Berliner Straße 5, Berlin'), []);
});

it('prefers the typed street without the house to a similar street with it', async () => {
  const search = await buildSearch([
    createHouse(50, 10, 'Bergstraße 1, 12345 Neustadt'),
    createHouse(50.01, 10, 'Burgstraße 7, 12345 Neustadt'),
  ]);

  assert.equal(search('Bergstraße 7')[0].name, 'Bergstraße');
});

it('prefers the typed city without the house to a longer name with it', async () => {
  const search = await buildSearch([
    createHouse(51.4, 7, 'Hauptstraße 1, 45219 Essen'),
    createHouse(48.6, 12.2, 'Hauptstraße 7, 84051 Essenbach'),
  ]);

  assert.equal(
    search('Hauptstraße 7, Essen')[0].address,
    'Hauptstraße, 45219 Essen',
  );
});

for (const [description, address] of [
  ['a street that is named after its city', 'Berliner Straße 5, 10715 Berlin'],
  [
    'the first of two streets of one name in a city',
    'Hauptstraße 5, 10827 Berlin',
  ],
  [
    'the second of two streets of one name in a city',
    'Hauptstraße 5, 13158 Berlin',
  ],
  ['a house number of four digits', 'Aachener Straße 1253, 50858 Köln'],
  ['an Austrian postcode', 'Kaigasse 3, 5020 Salzburg'],
  ['a street name that consists of stop words', 'Am Markt 2, 12345 Neustadt'],
  ['a numbered block', 'Q7 24, 68161 Mannheim'],
]) {
  it(`resolves an address with ${description}`, async () => {
    const search = await buildSearch([
      createHouse(52.49, 13.33, 'Berliner Straße 5, 10715 Berlin'),
      createHouse(52.48, 13.35, 'Hauptstraße 5, 10827 Berlin'),
      createHouse(52.59, 13.37, 'Hauptstraße 5, 13158 Berlin'),
      createHouse(50.9, 6.8, 'Aachener Straße 1253, 50858 Köln'),
      createHouse(47.8, 13, 'Kaigasse 3, 5020 Salzburg'),
      createHouse(50, 10, 'Am Markt 2, 12345 Neustadt'),
      createShop(50, 10.01, 'Asia Markt', 'Am Bach 2, 12345 Neustadt'),
      createHouse(49.5, 8.5, 'Q7 24, 68161 Mannheim'),
    ]);

    assert.equal(search(address)[0]?.address, address);
  });
}
