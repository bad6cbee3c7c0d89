import {placeQuerySchema, routeQuerySchema} from '@bonparat/contract';
import axios from 'axios';

import {createPlaceClient} from '../../../src/services/http/placeClient';
import {createRouteClient} from '../../../src/services/http/routeClient';
import {buildPlace, buildRoute} from '../../fakes/fakeGeoServices';

const BASE_URL = 'https://backend.test';
const ORIGIN = {lat: 50.938, lng: 6.96};
const DESTINATION = {lat: 50.94079, lng: 6.96031};

const adapter = jest.fn();
axios.defaults.adapter = adapter;

const {signal} = new AbortController();

function searchPlaces(query, position) {
  adapter.mockResolvedValue({status: 200, data: [buildPlace()]});
  return createPlaceClient(BASE_URL).searchPlaces(query, position, signal);
}

function getRoute(origin, response = {status: 200, data: buildRoute()}) {
  adapter.mockResolvedValue(response);
  return createRouteClient(BASE_URL).getRoute(
    {origin, destination: DESTINATION, mode: 'cycling'},
    signal,
  );
}

/** Reads the last request's query string as the server does. */
function parseSentQuery(schema) {
  const url = new URL(axios.getUri(adapter.mock.lastCall[0]));
  return schema.parse(Object.fromEntries(url.searchParams));
}

describe('place client', () => {
  it('resolves with the places', async () => {
    expect(await searchPlaces('corner', null)).toEqual([buildPlace()]);
  });

  it('sends a query with URL syntax as text', async () => {
    await searchPlaces('Nah & Frisch #1 +ü&lat=5', null);

    expect(parseSentQuery(placeQuerySchema)).toEqual({
      q: 'Nah & Frisch #1 +ü&lat=5',
    });
  });

  it('sends the position', async () => {
    await searchPlaces('rewe', ORIGIN);

    expect(parseSentQuery(placeQuerySchema)).toEqual({q: 'rewe', ...ORIGIN});
  });
});

describe('route client', () => {
  it('sends both points and the mode', async () => {
    await getRoute(ORIGIN);

    expect(parseSentQuery(routeQuerySchema)).toEqual({
      fromLat: 50.938,
      fromLng: 6.96,
      toLat: 50.94079,
      toLng: 6.96031,
      mode: 'cycling',
    });
  });

  it('leaves out a missing start point', async () => {
    await getRoute(null);

    expect(parseSentQuery(routeQuerySchema)).not.toHaveProperty('fromLat');
  });

  it.each([
    [404, 'notFound'],
    [503, 'badResponse'],
  ])('rejects status %d as %s', async (status, reason) => {
    await expect(getRoute(ORIGIN, {status, data: {}})).rejects.toMatchObject({
      reason,
    });
  });
});
