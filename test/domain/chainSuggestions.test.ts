import {findChainColor, suggestChains} from '../../src/domain/chainSuggestions';

it.each([
  ['ald', 'DE', ['ALDI', 'ALDI SÜD', 'ALDI Nord']],
  [' Aldi Sued', 'DE', ['ALDI SÜD']],
  ['hoffm', 'DE', ['Getränke Hoffmann']],
  ['nah', 'DE', ['nahkauf', 'Nah & Frisch']],
  ['nah', 'AT', ['Nah & Frisch', 'nahkauf']],
  ['', 'AT', ['Lidl', 'PENNY', 'SPAR', 'BILLA']],
  ['Corner Market', 'DE', []],
  ['.*', 'DE', []],
])('suggests chains for "%s" in %s', (typedName, country, expectedNames) => {
  expect(suggestChains(typedName, country).map(({name}) => name)).toEqual(
    expectedNames,
  );
});

it.each([
  ['Rewe City', '#D32F2F'],
  ['ALDI', '#1565C0'],
  ['Aldi Nord', '#039BE5'],
  ['Sparkiosk', null],
  ['', null],
])('finds the chain color of "%s"', (storeName, expectedColor) => {
  expect(findChainColor(storeName)).toBe(expectedColor);
});
