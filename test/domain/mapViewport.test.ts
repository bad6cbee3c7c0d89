import {getDistanceMeters} from '@bonparat/contract';
import fc from 'fast-check';

import {
  fitViewport,
  getScaleMeters,
  projectCoordinates,
} from '../../src/domain/mapViewport';

const SIZE = {width: 400, height: 300};
const COLOGNE = {lat: 50.94, lng: 6.96};

function fitContent(content, size = SIZE) {
  return fitViewport(
    {destination: COLOGNE, position: null, routePoints: [], ...content},
    size,
  );
}

it('keeps pin, position and route clear of the edges', () => {
  const point = fc.record({
    lat: fc.double({min: 46, max: 55, noNaN: true}),
    lng: fc.double({min: 5, max: 17, noNaN: true}),
  });
  const length = fc.integer({min: 140, max: 900});
  fc.assert(
    fc.property(
      fc.array(point, {minLength: 4}),
      fc.record({width: length, height: length}),
      (points, size) => {
        const [destination, position, ...routePoints] = points;
        const viewport = fitContent({destination, position, routePoints}, size);
        const edgeDistances = points
          .map(coordinates => projectCoordinates(coordinates, viewport))
          .flatMap(({x, y}) => [x, y, size.width - x, size.height - y]);
        expect(Math.min(...edgeDistances)).toBeGreaterThan(44);
      },
    ),
    {seed: 1},
  );
});

it('shows 600 m around a shopper who stands at the store', () => {
  const {metersPerDp} = fitContent({position: COLOGNE, routePoints: [COLOGNE]});

  expect(metersPerDp * SIZE.width).toBe(600);
});

it('stays on the pin when a distant position has no route', () => {
  const viewport = fitContent({position: {lat: 37.4, lng: -122.1}});

  expect(projectCoordinates(COLOGNE, viewport)).toEqual({x: 200, y: 150});
});

it('draws north up and east to the right at one scale', () => {
  const viewport = fitContent({});
  const north = {...COLOGNE, lat: 50.941};
  const east = {...COLOGNE, lng: 6.961};
  const getOffsetDp = point =>
    getDistanceMeters(COLOGNE, point) / viewport.metersPerDp;

  expect(projectCoordinates(north, viewport).y).toBeCloseTo(
    150 - getOffsetDp(north),
  );
  expect(projectCoordinates(east, viewport).x).toBeCloseTo(
    200 + getOffsetDp(east),
  );
});

it.each([
  [48, 50],
  [51, 100],
  [100, 100],
  [1300, 2000],
])('rounds a scale of %d m up to %d m', (minMeters, expectedMeters) => {
  expect(getScaleMeters(minMeters)).toBe(expectedMeters);
});
