import {screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../support/interactions';
import {getRow, renderSettings} from './settingsFlows';

async function openGuide(countryName) {
  await renderSettings();
  await pressControl('radio', countryName);
  await pressButton('Deposit guide');
}

it('lists the German rates', async () => {
  await openGuide('Germany');

  expect(getRow('Single-use bottle or can')).toHaveTextContent(/€0\.25/);
  expect(getRow('Reusable beer bottle')).toHaveTextContent(/€0\.08/);
  expect(getRow('Other reusable bottle')).toHaveTextContent(/€0\.15/);
  expect(getRow('Crate')).toHaveTextContent(/€1\.50/);
});

it('lists the Austrian rates', async () => {
  await openGuide('Austria');

  expect(getRow('Single-use bottle or can')).toHaveTextContent(
    /Uncrushed.*01\.01\.2025€0\.25/,
  );
  expect(getRow('Reusable beer bottle')).toHaveTextContent(
    /02\.02\.2025€0\.20/,
  );
  expect(getRow('Crate')).toHaveTextContent(/€3\.00/);
});

it.each([
  ['Germany', 1],
  ['Austria', 0],
])(
  'for %s has %i statements on how long a receipt is valid',
  async (countryName, statementCount) => {
    await openGuide(countryName);

    expect(screen.queryAllByText(/valid/i)).toHaveLength(statementCount);
  },
);
