import fc from 'fast-check';

import {createAppleMapsUrl, createGeoUri} from '../../src/domain/mapsUrl';
import {buildStore} from '../support/builders';

it.each([
  ['walking', '&dirflg=w'],
  ['cycling', ''],
  ['driving', '&dirflg=d'],
])('creates the Apple Maps URL for %s', (mode, expectedSuffix) => {
  expect(createAppleMapsUrl(buildStore({lat: 48.2, lng: 16.37}), mode)).toBe(
    `https://maps.apple.com/?daddr=48.200000,16.370000${expectedSuffix}`,
  );
});

it('keeps a name with delimiters inside the label of a geo URI', () => {
  const store = buildStore({name: 'Nah & Frisch (#2)', lat: 48.2, lng: 16.37});

  expect(createGeoUri(store)).toBe(
    'geo:48.200000,16.370000?q=48.200000,16.370000(Nah%20%26%20Frisch%20%232)',
  );
});

it('passes any address as one unchanged parameter', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', minLength: 2}), address => {
      const store = buildStore({address});
      const appleUrl = new URL(createAppleMapsUrl(store, 'cycling'));
      const geoUri = new URL(createGeoUri(store));
      expect([...appleUrl.searchParams]).toEqual([['daddr', address]]);
      expect([...geoUri.searchParams]).toEqual([['q', address]]);
    }),
    {seed: 1, examples: [['Straße 1+2 &dirflg=r#50%']]},
  );
});
