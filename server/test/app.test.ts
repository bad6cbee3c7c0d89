import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {afterEach, describe, it} from 'node:test';

import {createTemporaryDirectory} from '../../dev/server/temporaryDirectory';
import {buildTownPlaceIndex} from '../../dev/server/townData';
import {getPlaceIndexPath} from '../src/geoData';
import {HttpError} from '../src/HttpError';
import {buildTestApp, buildTownData, closeTestApps} from './support/testApp';

const DESTINATION_URL = '/route?toLat=51.0022&toLng=10.3021';
const ROUTE_URL = `${DESTINATION_URL}&fromLat=50.9968&fromLng=10.2941`;

afterEach(closeTestApps);

describe('missing data', () => {
  it('reports the disabled features in /health', async () => {
    const {app} = await buildTestApp();

    const response = await app.inject('/health');

    assert.deepEqual(response.json(), {
      status: 'ok',
      hasPlaceSearch: false,
      hasRouting: false,
    });
  });

  for (const [url, code] of [
    ['/places?q=rewe', 'search_unavailable'],
    [ROUTE_URL, 'routing_unavailable'],
  ]) {
    it(`responds with 503 ${code}`, async () => {
      const {app} = await buildTestApp();

      const response = await app.inject(url);

      assert.equal(response.statusCode, 503);
      assert.equal(response.json().code, code);
    });
  }

  it('searches without routing tiles', async () => {
    const geoDataDirectory = createTemporaryDirectory();
    await buildTownPlaceIndex(geoDataDirectory);
    const {app} = await buildTestApp({GEO_DATA_DIRECTORY: geoDataDirectory});

    assert.equal((await app.inject('/places?q=rewe')).statusCode, 200);
    assert.equal((await app.inject(ROUTE_URL)).statusCode, 503);
  });

  for (const [description, content] of [
    ['is corrupt', 'not a database'.repeat(100)],
    ['has another version', ''],
  ]) {
    it(`refuses to start if the place index ${description}`, async () => {
      const geoDataDirectory = createTemporaryDirectory();
      writeFileSync(getPlaceIndexPath(geoDataDirectory), content);

      await assert.rejects(
        buildTestApp({GEO_DATA_DIRECTORY: geoDataDirectory}),
        /cannot read .*places\.sqlite.*import-osm/,
      );
    });
  }
});

describe('errors', () => {
  it('sends an HttpError with the headers already set', async () => {
    const {app} = await buildTestApp();
    app.get('/busy', (_request, reply) => {
      reply.header('Retry-After', 5);
      throw new HttpError(503, 'busy', 'The queue is full');
    });

    const response = await app.inject('/busy');

    assert.equal(response.statusCode, 503);
    assert.equal(response.headers['retry-after'], '5');
    assert.deepEqual(response.json(), {
      code: 'busy',
      message: 'The queue is full',
    });
  });

  it('logs an unexpected error and hides it from the client', async () => {
    const {app, logLines} = await buildTestApp();
    app.get('/failing', () => {
      throw new Error('internal detail');
    });

    const response = await app.inject('/failing');

    assert.equal(response.statusCode, 500);
    assert.deepEqual(response.json(), {
      code: 'internal_error',
      message: 'Internal server error',
    });
    assert.match(logLines.join(''), /internal detail/);
  });

  for (const [url, code] of [
    ['/unknown', 'not_found'],
    ['/%zz', 'bad_request'],
  ]) {
    it(`responds to ${url} with ${code}`, async () => {
      const {app} = await buildTestApp();

      assert.equal((await app.inject(url)).json().code, code);
    });
  }
});

describe('rate limit', () => {
  async function requestAsTwoClients(environment: NodeJS.ProcessEnv) {
    const {app} = await buildTestApp({
      RATE_LIMIT_PER_MINUTE: '1',
      ...environment,
    });
    const sendRequest = (address: string) =>
      app.inject({url: DESTINATION_URL, headers: {'x-forwarded-for': address}});
    await sendRequest('192.0.2.1');
    return sendRequest('192.0.2.2');
  }

  it('responds with 429 and Retry-After above the limit', async () => {
    const {app} = await buildTestApp({RATE_LIMIT_PER_MINUTE: '1'});
    await app.inject(DESTINATION_URL);

    const response = await app.inject(DESTINATION_URL);

    assert.equal(response.statusCode, 429);
    assert.equal(response.json().code, 'too_many_requests');
    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  it('does not limit /health', async () => {
    const {app} = await buildTestApp({RATE_LIMIT_PER_MINUTE: '1'});
    await app.inject('/health');

    assert.equal((await app.inject('/health')).statusCode, 200);
  });

  it('ignores X-Forwarded-For by default', async () => {
    assert.equal((await requestAsTwoClients({})).statusCode, 429);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const response = await requestAsTwoClients({TRUST_PROXY: '127.0.0.1'});

    assert.equal(response.statusCode, 200);
  });
});

it('allows no cross-origin request', async () => {
  const {app} = await buildTestApp();

  const response = await app.inject({
    url: DESTINATION_URL,
    headers: {origin: 'http://127.0.0.1:8082'},
  });

  assert.equal(response.headers['access-control-allow-origin'], undefined);
});

it('logs no search text, coordinate or client address', async () => {
  const {app, logLines} = await buildTestApp({
    GEO_DATA_DIRECTORY: await buildTownData(),
  });

  for (const url of [
    '/places?q=edeka&lat=50.9968&lng=10.2941',
    '/places?q=edeka&lat=50.9968',
    ROUTE_URL,
    `${DESTINATION_URL}&fromLat=0&fromLng=0`,
    '/edeka?lat=50.9968',
    '/%zz?q=edeka',
  ]) {
    await app.inject({url, remoteAddress: '192.0.2.1'});
  }

  const log = logLines.join('');
  assert.match(log, /"route":"\/places"/);
  assert.doesNotMatch(log, /edeka|50\.99|10\.29|51\.00|10\.30|192\.0\.2\.1/i);
});
