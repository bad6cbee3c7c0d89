import {fireEvent, screen} from '@testing-library/react-native';

import {
  pressButton,
  pressControl,
  setAppActive,
} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

function getCamera() {
  return screen.getByTestId('camera', {includeHiddenElements: true});
}

async function renderScanner({
  hasPermission = true,
  grantsPermission = true,
} = {}) {
  const services = await renderApp();
  services.camera.hasPermission.mockReturnValue(hasPermission);
  services.camera.requestPermission.mockResolvedValue(grantsPermission);
  await pressButton('Scan');
  return services;
}

it('starts once the shopper grants permission', async () => {
  await renderScanner({hasPermission: false, grantsPermission: true});

  expect(getCamera()).toHaveProp('isActive', true);
});

it('switches the torch on', async () => {
  await renderScanner();

  await pressControl('switch', 'Torch');

  expect(getCamera()).toHaveProp('isTorchOn', true);
});

it('zooms in', async () => {
  await renderScanner();

  await pressControl('radio', 'Zoom 2×');

  expect(getCamera()).toHaveProp('zoomFactor', 2);
});

it('stops in the background', async () => {
  const services = await renderScanner();

  await setAppActive(services, false);

  expect(getCamera()).toHaveProp('isActive', false);
});

it('stops while another screen covers it', async () => {
  await renderScanner();

  await pressButton('Enter manually');

  expect(getCamera()).toHaveProp('isActive', false);
});

it('says so when the device has no camera', async () => {
  await renderScanner();

  fireEvent(getCamera(), 'failure', 'noCamera');

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
});

it('restarts on Retry after a camera error', async () => {
  await renderScanner();
  fireEvent(getCamera(), 'failure', 'cameraError');

  await pressButton('Retry');

  expect(getCamera()).toHaveProp('isActive', true);
});

describe('after permission is denied', () => {
  const DENIED = {hasPermission: false, grantsPermission: false};

  it('opens the system settings', async () => {
    const {links} = await renderScanner(DENIED);

    await pressButton('Open settings');

    expect(links.openAppSettings).toHaveBeenCalled();
  });

  it('offers manual entry', async () => {
    await renderScanner(DENIED);

    await pressButton('Enter manually');

    expect(screen.getByText('New receipt')).toBeOnTheScreen();
  });

  it('starts on return from the settings with permission', async () => {
    const services = await renderScanner(DENIED);
    await setAppActive(services, false);

    services.camera.hasPermission.mockReturnValue(true);
    await setAppActive(services, true);

    expect(getCamera()).toHaveProp('isActive', true);
  });
});
