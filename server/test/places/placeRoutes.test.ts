import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import type {FastifyInstance} from 'fastify';

import {createTemporaryDirectory} from '../../../dev/server/temporaryDirectory';
import {buildTownPlaceIndex} from '../../../dev/server/townData';
import {SAMPLE_SHOPS} from '../../../dev/town/landmarks';
import {buildTestApp, closeTestApps} from '../support/testApp';

describe('GET /places', () => {
  let app: FastifyInstance;

  before(async () => {
    const geoDataDirectory = createTemporaryDirectory();
    await buildTownPlaceIndex(geoDataDirectory);
    ({app} = await buildTestApp({GEO_DATA_DIRECTORY: geoDataDirectory}));
  });

  after(closeTestApps);

  for (const shop of SAMPLE_SHOPS) {
    it(`resolves the address of the sample shop ${shop.name} to exactly that shop`, async () => {
      const response = await app.inject({
        url: '/places',
        query: {q: shop.address},
      });

      assert.deepEqual(response.json()[0], shop);
    });
  }

  it('ranks by the distance from lat and lng', async () => {
    const fromNorth = await app.inject('/places?q=rewe&lat=51.003&lng=10.3');
    const fromSouth = await app.inject('/places?q=rewe&lat=50.994&lng=10.3');

    assert.match(fromNorth.json()[0].address, /^Musterstraße/);
    assert.match(fromSouth.json()[0].address, /^Südring/);
  });

  it('returns at most 10 places', async () => {
    assert.equal((await app.inject('/places?q=99990')).json().length, 10);
  });

  it('returns an empty list if nothing matches', async () => {
    assert.deepEqual((await app.inject('/places?q=kaufland')).json(), []);
  });

  for (const [description, queryString, messagePattern] of [
    ['a missing q', '', /^q: /],
    ['one character between spaces', 'q=+r+', /^q: /],
    ['201 characters', `q=${'a'.repeat(201)}`, /^q: /],
    ['a repeated q', 'q=rewe&q=lidl', /^q: /],
    ['lat without lng', 'q=rewe&lat=51', /together/],
    ['an empty lat', 'q=rewe&lat=&lng=10', /^lat: /],
    ['lat above 90', 'q=rewe&lat=91&lng=10', /^lat: /],
    ['a decimal comma', 'q=rewe&lat=51&lng=10,3', /^lng: /],
  ] as const) {
    it(`responds to ${description} with 400`, async () => {
      const response = await app.inject(`/places?${queryString}`);

      assert.equal(response.statusCode, 400);
      assert.match(response.json().message, messagePattern);
    });
  }
});
