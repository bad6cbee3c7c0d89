import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';

import {pressButton} from './interactions';
import {advanceTime} from './renderApp';

/** Has the scanner report `reads` in `frameCount` consecutive frames. */
export async function emitFrames(reads, frameCount = 3) {
  const {onFrame} = screen.getByTestId('camera').props;
  await act(async () => {
    for (let index = 0; index < frameCount; index++) {
      onFrame(reads);
    }
  });
  await advanceTime();
}

/** Goes from the Wallet through the scanner. */
export async function scanCode(format, rawValue) {
  await pressButton('Scan');
  await emitFrames([{format, rawValue}]);
}

export async function openManualForm() {
  await pressButton('Add receipt');
  await pressButton('Enter manually');
}

/** Goes from the camera through the crop screen. */
export async function capturePhoto() {
  await pressButton('Take photo');
  await pressButton('Use photo');
}

export async function photographReceipt() {
  await pressButton('Add receipt');
  await pressButton('Photograph receipt');
  await capturePhoto();
}

/** Finds a receipt's row by the amount that starts its name. */
export function getReceiptRow(amount = '€3.25') {
  return screen.getByRole('button', {name: new RegExp(`^${amount},`)});
}

export async function openReceiptDetail(amount) {
  await userEvent.press(getReceiptRow(amount));
  await advanceTime();
}

export async function chooseFromRowMenu(title, amount) {
  await userEvent.longPress(getReceiptRow(amount));
  await pressButton(title);
}

/** Reports a finished swipe. The gesture itself needs a layout, so the Playwright tests cover it. */
export async function swipeRow(receipt, direction) {
  fireEvent(
    screen.getByTestId(`swipeable-${receipt.id}`),
    'swipeableWillOpen',
    direction,
  );
  await advanceTime();
}
