import fc from 'fast-check';

import {walletSchema} from '../../src/domain/recordSchemas';
import {
  createNewStoreValues,
  findLeastUsedColor,
  parseColorHex,
  storeFormSchema,
} from '../../src/domain/storeForm';
import {NO_LOCATION} from '../../src/domain/storeLocation';
import {buildStore, buildWallet} from '../support/builders';

function parseForm({name = 'Kiosk', color = '#D32F2F', address = null}) {
  return storeFormSchema.safeParse({
    name,
    color,
    location: {...NO_LOCATION, address},
  });
}

it.each(['#D32F2F', 'd32f2f', '#d32F2f', ' # D32F2F '])(
  'reads the color code "%s"',
  text => {
    expect(parseColorHex(text)).toBe('#D32F2F');
  },
);

it.each(['', 'red', '#D32', '#D32F2F80', '#G32F2F'])(
  'rejects the color code "%s"',
  text => {
    expect(parseColorHex(text)).toBeNull();
  },
);

it.each([
  ['nameMissing', {name: '  '}],
  ['nameTooLong', {name: 'x'.repeat(41)}],
  ['colorInvalid', {color: 'red'}],
  ['addressTooLong', {address: 'x'.repeat(201)}],
])('reports %s', (expectedError, values) => {
  expect(parseForm(values).error.issues).toMatchObject([
    {message: expectedError},
  ]);
});

it('does not count surrounding spaces towards the length of a name', () => {
  expect(parseForm({name: ` ${'x'.repeat(40)} `}).success).toBe(true);
});

it('normalizes the whitespace of a pasted name and address', () => {
  expect(
    parseForm({name: ' Nah  & Frisch ', address: 'Weg 1,\n1010 Wien '}).data,
  ).toMatchObject({name: 'Nah & Frisch', address: 'Weg 1, 1010 Wien'});
});

it('stores a blank address as null', () => {
  expect(parseForm({address: '  '}).data.address).toBeNull();
});

it('accepts only stores that load again', () => {
  const text = fc.string({unit: 'grapheme', maxLength: 45, size: 'max'});
  fc.assert(
    fc.property(text, text, (name, address) => {
      const result = parseForm({name, address});
      fc.pre(result.success);
      const wallet = buildWallet({stores: [buildStore(result.data)]});
      expect(walletSchema.safeParse(wallet).success).toBe(true);
    }),
    {seed: 1},
  );
});

it('shortens a suggested name without splitting an emoji', () => {
  const {name} = createNewStoreValues(`${'x'.repeat(39)}🍾`, '#D32F2F');

  expect(name).toBe('x'.repeat(39));
});

it('preselects the first color that the fewest stores have', () => {
  const stores = [buildStore({colorHex: '#aa0000'})];

  expect(findLeastUsedColor(['#AA0000', '#00BB00', '#0000CC'], stores)).toBe(
    '#00BB00',
  );
});
