import {useEffect, useEffectEvent, useState} from 'react';
import {
  type CameraDevice,
  getDefaultCameraDevice,
} from 'react-native-vision-camera';

import type {CameraFailure} from '../CameraService';

/**
 * Returns the main back camera, or undefined until it is found. The library's
 * `useCameraDevice` cannot tell a missing camera from one that is still loading.
 */
export function useBackCameraDevice(
  onFailure: (failure: CameraFailure) => void,
): CameraDevice | undefined {
  const [device, setDevice] = useState<CameraDevice>();
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      backDevice =>
        backDevice ? setDevice(backDevice) : reportFailure('noCamera'),
      () => reportFailure('cameraError'),
    );
  }, []);

  return device;
}
