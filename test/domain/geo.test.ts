import {getDistanceMeters} from '@bonparat/contract';

import {decodePolyline, roundPosition} from '../../src/domain/geo';

it('is within 1% of the great-circle distance from Hamburg to Vienna', () => {
  const meters = getDistanceMeters(
    {lat: 53.5511, lng: 9.9937},
    {lat: 48.2082, lng: 16.3738},
  );

  expect(Math.abs(meters / 743_000 - 1)).toBeLessThan(0.01);
});

it('rounds a position to three decimals', () => {
  expect(roundPosition({lat: 50.93764, lng: 6.96031})).toEqual({
    lat: 50.938,
    lng: 6.96,
  });
});

it('decodes a polyline with precision 5, latitude first', () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
    {lat: 38.5, lng: -120.2},
    {lat: 40.7, lng: -120.95},
  ]);
});
