import {screen} from '@testing-library/react-native';

import {pressButton} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

export async function renderSettings(wallet, services) {
  const appServices = await renderApp(wallet, services);
  await pressButton('Settings');
  return appServices;
}

/** Returns the row that a screen reader reads as one sentence with `label`. */
export function getRow(label) {
  let row = screen.getByText(label).parent;
  while (row.type !== 'View' || !row.props.accessible) {
    row = row.parent;
  }
  return row;
}
