import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {cameraService} from '../../../src/services/native/cameraService';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: {},
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const {ScannerView, PhotoCameraView} = cameraService;
let controller;

beforeEach(() => {
  controller = {
    minZoom: 1,
    maxZoom: 4,
    setTorchMode: jest.fn(async () => {}),
    setZoom: jest.fn(async () => {}),
  };
  getDefaultCameraDevice.mockResolvedValue({hasTorch: true});
  Camera.mockClear().mockImplementation(({ref}) => {
    ref.current = {controller};
    return null;
  });
});

async function renderView(View, overrides = {}) {
  const props = {
    isActive: true,
    isTorchOn: false,
    zoomFactor: 1,
    onReady: jest.fn(),
    onFailure: jest.fn(),
    onFrame: jest.fn(),
    ...overrides,
  };
  render(<View {...props} />);
  await act(async () => {});
  return props;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function getScannerOptions() {
  return useBarcodeScannerOutput.mock.lastCall[0];
}

async function emitCameraEvent(propName) {
  await act(async () => getCameraProps()[propName]());
}

it.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
])('maps the permission status %s to %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(cameraService.hasPermission()).toBe(expected);
});

describe('the session', () => {
  it('reports noCamera instead of mounting without a device', async () => {
    getDefaultCameraDevice.mockResolvedValue(undefined);

    const {onFailure} = await renderView(ScannerView);

    expect(onFailure).toHaveBeenCalledWith('noCamera');
    expect(Camera).not.toHaveBeenCalled();
  });

  it('reports no failure while the device is loading', async () => {
    getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

    const {onFailure} = await renderView(ScannerView);

    expect(onFailure).not.toHaveBeenCalled();
  });

  it('reports an error as cameraError', async () => {
    const {onFailure} = await renderView(ScannerView);

    await emitCameraEvent('onError');

    expect(onFailure).toHaveBeenCalledWith('cameraError');
  });

  it('reports a missing torch and never sets it', async () => {
    getDefaultCameraDevice.mockResolvedValue({hasTorch: false});
    const {onReady} = await renderView(ScannerView);

    await emitCameraEvent('onStarted');

    expect(onReady).toHaveBeenCalledWith({hasTorch: false});
    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });

  it('sets the torch once on each start', async () => {
    await renderView(ScannerView, {isTorchOn: true});

    await emitCameraEvent('onStarted');
    await emitCameraEvent('onStopped');
    await emitCameraEvent('onStarted');

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('logs a torch failure without failing', async () => {
    const error = new Error('The torch is unavailable');
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    controller.setTorchMode.mockRejectedValue(error);
    const {onFailure} = await renderView(ScannerView, {isTorchOn: true});

    await emitCameraEvent('onStarted');

    expect(warn).toHaveBeenCalledWith(error);
    expect(onFailure).not.toHaveBeenCalled();
  });

  it.each([
    [0.5, 1],
    [2, 2],
    [8, 4],
  ])('clamps the zoom factor %d to %d', async (zoomFactor, expected) => {
    await renderView(ScannerView, {zoomFactor});

    await emitCameraEvent('onStarted');

    expect(controller.setZoom).toHaveBeenCalledWith(expected);
  });

  it('focuses on a tap', async () => {
    await renderView(ScannerView);

    expect(getCameraProps().enableNativeTapToFocusGesture).toBe(true);
  });
});

describe('ScannerView', () => {
  it.each([
    ['qr-code', 'BON-0042', [{format: 'qr', rawValue: 'BON-0042'}]],
    ['ean-13', '4012345678901', [{format: 'ean13', rawValue: '4012345678901'}]],
    ['ean-8', '12345670', [{format: 'ean8', rawValue: '12345670'}]],
    ['upc-a', '012345678905', [{format: 'upcA', rawValue: '012345678905'}]],
    ['code-128', ']C198123', [{format: 'code128', rawValue: ']C198123'}]],
    ['itf', '123456', [{format: 'itf', rawValue: '123456'}]],
    ['aztec', undefined, [{format: 'aztec', rawValue: null}]],
    ['unknown', '123', []],
  ])('converts the %s value %s', async (format, rawValue, expectedReads) => {
    const {onFrame} = await renderView(ScannerView);

    getScannerOptions().onBarcodeScanned([{format, rawValue}]);

    expect(onFrame).toHaveBeenCalledWith(expectedReads);
  });

  it('passes the same barcodeFormats array on every render', async () => {
    await renderView(ScannerView);
    const {barcodeFormats} = getScannerOptions();

    await renderView(ScannerView);

    expect(getScannerOptions().barcodeFormats).toBe(barcodeFormats);
  });
});

it('takes a JPEG photo and resolves with its URI', async () => {
  usePhotoOutput.mockImplementation(({containerFormat}) => ({
    capturePhotoToFile: async () => ({filePath: `/tmp/a b.${containerFormat}`}),
  }));
  const ref = createRef();
  await renderView(PhotoCameraView, {ref});

  expect(await ref.current.takePhoto()).toBe('file:///tmp/a%20b.jpeg');
});
