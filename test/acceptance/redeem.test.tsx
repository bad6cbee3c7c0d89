import {screen} from '@testing-library/react-native';

import {buildReceipt} from '../support/builders';
import {pressButton} from '../support/interactions';
import {swipeRow} from '../support/receiptFlows';
import {renderApp} from '../support/renderApp';

const receipt = buildReceipt({code: '4012345678901', codeFormat: 'ean13'});

it('shows the code at maximum brightness after a swipe to the right', async () => {
  const {display} = await renderApp({receipts: [receipt]});

  await swipeRow(receipt, 'right');

  expect(screen.getByRole('img', {name: 'EAN-13 code'})).toBeOnTheScreen();
  expect(display.brightness).toBe(1);
});

it('restores the brightness on close', async () => {
  const {display} = await renderApp({receipts: [receipt]});
  await swipeRow(receipt, 'right');

  await pressButton('Close');

  expect(display.writtenLevels).toEqual([1, 0.3]);
});
