import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';

const CAPTURED_PHOTO_URI = 'file:///cache/captured.jpg';

/** Exposes its props on a host view, so that a test can fire `frame` and `failure` events at it. */
function FakeCameraView({ref, ...props}) {
  const {onReady} = props;
  useEffect(() => onReady({hasTorch: true}), [onReady]);
  useImperativeHandle(ref, () => ({takePhoto: async () => CAPTURED_PHOTO_URI}));
  return <View testID="camera" {...props} />;
}

export function createFakeCamera() {
  return {
    hasPermission: jest.fn(() => true),
    requestPermission: jest.fn(async () => true),
    ScannerView: FakeCameraView,
    PhotoCameraView: FakeCameraView,
  };
}
