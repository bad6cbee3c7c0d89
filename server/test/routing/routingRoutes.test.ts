import assert from 'node:assert/strict';
import {after, before, describe, it} from 'node:test';
import {
  type Coordinates,
  getDistanceMeters,
  TRAVEL_MODES,
} from '@bonparat/contract';
import polyline from '@mapbox/polyline';
import type {FastifyInstance} from 'fastify';

import {SAMPLE_SHOPS, SHOPPER_POSITION} from '../../../dev/town/landmarks';
import {buildTestApp, buildTownData, closeTestApps} from '../support/testApp';

const [REWE] = SAMPLE_SHOPS;

function decodePolyline(encodedPolyline: string) {
  return polyline.decode(encodedPolyline, 5).map(([lat, lng]) => ({lat, lng}));
}

describe('GET /route', () => {
  let app: FastifyInstance;

  function requestRoute(from: Coordinates, to: Coordinates, mode?: string) {
    const url = `/route?fromLat=${from.lat}&fromLng=${from.lng}&toLat=${to.lat}&toLng=${to.lng}`;
    return app.inject(mode ? `${url}&mode=${mode}` : url);
  }

  async function getRoute(from: Coordinates, to: Coordinates, mode?: string) {
    const response = await requestRoute(from, to, mode);
    assert.equal(response.statusCode, 200);
    return response.json();
  }

  async function findPlace(q: string) {
    return (await app.inject({url: '/places', query: {q}})).json()[0];
  }

  before(async () => {
    ({app} = await buildTestApp({GEO_DATA_DIRECTORY: await buildTownData()}));
  });

  after(closeTestApps);

  for (const mode of TRAVEL_MODES) {
    for (const shop of SAMPLE_SHOPS) {
      it(`leads from the shopper to ${shop.name} when ${mode}`, async () => {
        const route = await getRoute(SHOPPER_POSITION, shop, mode);

        const points = decodePolyline(route.polyline);
        assert.ok(getDistanceMeters(points[0], SHOPPER_POSITION) < 40);
        assert.ok(getDistanceMeters(points[points.length - 1], shop) < 40);
      });
    }
  }

  it('reports the length of the polyline in meters', async () => {
    const route = await getRoute(SHOPPER_POSITION, REWE);

    const points = decodePolyline(route.polyline);
    const lengthMeters = points
      .slice(1)
      .reduce(
        (sum, point, index) => sum + getDistanceMeters(points[index], point),
        0,
      );
    assert.ok(Math.abs(route.distanceMeters / lengthMeters - 1) < 0.02);
  });

  it('assumes walking speed without a mode', async () => {
    const route = await getRoute(SHOPPER_POSITION, REWE);

    const kilometersPerHour =
      (route.distanceMeters / route.durationSeconds) * 3.6;
    assert.equal(Math.round(kilometersPerHour), 5);
  });

  it('is faster by bicycle than on foot, and fastest by car', async () => {
    const [walking, cycling, driving] = await Promise.all(
      TRAVEL_MODES.map(mode => getRoute(SHOPPER_POSITION, REWE, mode)),
    );

    assert.ok(cycling.durationSeconds < walking.durationSeconds);
    assert.ok(driving.durationSeconds < cycling.durationSeconds);
  });

  it('makes a detour by car against a one-way street', async () => {
    const south = await findPlace('Kirchgasse 1');
    const north = await findPlace('Kirchgasse 6');

    const northbound = await getRoute(south, north, 'driving');
    const southbound = await getRoute(north, south, 'driving');

    assert.ok(southbound.distanceMeters > 2 * northbound.distanceMeters);
  });

  it('returns distance 0 at the destination', async () => {
    assert.equal((await getRoute(REWE, REWE)).distanceMeters, 0);
  });

  it('returns the destination alone without a start point', async () => {
    const route = (
      await app.inject('/route?toLat=51.0022&toLng=10.3021')
    ).json();

    assert.deepEqual(
      {...route, polyline: decodePolyline(route.polyline)},
      {
        distanceMeters: null,
        durationSeconds: null,
        polyline: [{lat: 51.0022, lng: 10.3021}],
      },
    );
  });

  for (const [description, point] of Object.entries({
    '700 m outside the town': {lat: 50.9875, lng: 10.3},
    '20 km outside the town': {lat: 51.18, lng: 10.3},
    'on another continent': {lat: -33.9, lng: 151.2},
  })) {
    it(`responds with 404 for a start or destination ${description}`, async () => {
      const responses = await Promise.all(
        TRAVEL_MODES.flatMap(mode => [
          requestRoute(point, REWE, mode),
          requestRoute(REWE, point, mode),
        ]),
      );

      for (const response of responses) {
        assert.equal(response.statusCode, 404);
        assert.equal(response.json().code, 'no_route');
      }
    });
  }

  for (const [description, queryString, messagePattern] of [
    ['a missing destination', 'fromLat=51&fromLng=10.3', /^toLat: /],
    ['a longitude that would wrap', 'toLat=51&toLng=370.3', /^toLng: /],
    ['NaN', 'toLat=NaN&toLng=10.3', /^toLat: /],
    ['half a start point', 'toLat=51&toLng=10.3&fromLat=51', /together/],
    ['an unknown mode', 'toLat=51&toLng=10.3&mode=flying', /^mode: /],
  ] as const) {
    it(`responds to ${description} with 400`, async () => {
      const response = await app.inject(`/route?${queryString}`);

      assert.equal(response.statusCode, 400);
      assert.match(response.json().message, messagePattern);
    });
  }
});
