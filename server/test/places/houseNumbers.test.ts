import assert from 'node:assert/strict';
import {it} from 'node:test';

import {listHouseNumbers} from '../../src/places/houseNumbers';

for (const [houseNumber, expectedNumbers] of Object.entries({
  '12 A': [12],
  '9-13': [9, 11, 13],
  '9-10': [9, 10],
  '128,130': [128, 130],
  '38, 38a': [38],
  '96a-d': [96],
  '4/2': [4],
  '12-1': [12],
  '1-999': [1],
  ohne: [],
})) {
  it(`lists [${expectedNumbers}] for "${houseNumber}"`, () => {
    assert.deepEqual(listHouseNumbers(houseNumber), expectedNumbers);
  });
}
