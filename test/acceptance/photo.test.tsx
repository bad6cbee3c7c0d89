import {screen} from '@testing-library/react-native';

import {photographReceipt} from '../support/receiptFlows';
import {renderApp} from '../support/renderApp';

it('saves the photo and offers "Recognize later" on a blank form while offline', async () => {
  const {network, photoFiles} = await renderApp();
  network.isOnline.mockResolvedValue(false);

  await photographReceipt();

  expect(await photoFiles.listPhotoRefs()).toHaveLength(1);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  expect(
    screen.getByRole('button', {name: 'Recognize later'}),
  ).toBeOnTheScreen();
});

it('shows the recognized amount and date in the form', async () => {
  await renderApp();

  await photographReceipt();

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.25');
  expect(screen.getByText(/^03\.05\.2024/)).toBeOnTheScreen();
});
