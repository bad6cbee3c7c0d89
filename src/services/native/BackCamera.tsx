import {type ReactNode, useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  type CameraController,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';

import type {CameraViewProps} from '../CameraService';
import {useBackCameraDevice} from './useBackCameraDevice';

interface BackCameraProps extends CameraViewProps {
  output: CameraOutput;
  zoomFactor: number;
}

/**
 * The preview that the scanner and the photo camera share.
 *
 * Torch and zoom are set on the controller of the running session. The
 * `torchMode` and `zoom` props also apply to a stopped session, and report a
 * rejected change to `onError` as if the camera had failed.
 */
export function BackCamera({
  output,
  zoomFactor,
  isActive,
  isTorchOn,
  onReady,
  onFailure,
}: BackCameraProps): ReactNode {
  const device = useBackCameraDevice(onFailure);
  const cameraRef = useRef<CameraRef>(null);
  const [controller, setController] = useState<CameraController>();
  const hasTorch = device?.hasTorch ?? false;

  useEffect(() => {
    if (controller && hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
    }
  }, [controller, hasTorch, isTorchOn]);

  useEffect(() => {
    if (controller) {
      const {minZoom, maxZoom} = controller;
      const zoom = Math.min(Math.max(zoomFactor, minZoom), maxZoom);
      controller.setZoom(zoom).catch(console.warn);
    }
  }, [controller, zoomFactor]);

  function handleStarted(): void {
    setController(cameraRef.current?.controller);
    onReady({hasTorch});
  }

  if (!device) {
    return null;
  }
  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      // iOS otherwise mutes the vibration after a scan.
      allowHapticsAndSystemSoundsPlayback
      // The accelerometer's orientation is arbitrary while the phone points down at a receipt.
      orientationSource="interface"
      // Android's default SurfaceView does not support view layering.
      implementationMode="compatible"
      onStarted={handleStarted}
      onStopped={() => setController(undefined)}
      onError={() => onFailure('cameraError')}
    />
  );
}
