import {
  canNavigateTo,
  getPlaceQuery,
  getShopName,
} from '../../src/domain/storeLocation';
import {buildStore} from '../support/builders';

it.each([
  [{lat: 0, lng: 0}, true],
  [{address: 'Lindenweg 7'}, true],
  [{lat: 50.9}, false],
  [{address: ' 7 '}, false],
  [{}, false],
])('decides whether %j can be navigated to', (location, expected) => {
  expect(canNavigateTo(buildStore(location))).toBe(expected);
});

it('shortens a query to the length that the backend accepts', () => {
  expect(getPlaceQuery('x'.repeat(300))).toHaveLength(200);
});

it.each([
  ['REWE', 'REWE'],
  ['Lindenweg 7', null],
])('tells whether "%s" is the name of a shop', (name, expected) => {
  expect(getShopName({name, address: 'Lindenweg 7, 50667 Köln'})).toBe(
    expected,
  );
});
