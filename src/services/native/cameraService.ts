import {VisionCamera} from 'react-native-vision-camera';

import type {CameraService} from '../CameraService';
import {PhotoCameraView} from './PhotoCameraView';
import {ScannerView} from './ScannerView';

export const cameraService: CameraService = {
  hasPermission(): boolean {
    return VisionCamera.cameraPermissionStatus === 'authorized';
  },

  requestPermission(): Promise<boolean> {
    return VisionCamera.requestCameraPermission();
  },

  ScannerView,
  PhotoCameraView,
};
