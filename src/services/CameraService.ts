import type {ComponentType, Ref} from 'react';

import type {ScannerRead} from '../types/scanner';

export type CameraFailure = 'noCamera' | 'cameraError';

export interface CameraCapabilities {
  hasTorch: boolean;
}

/** Both camera views fill their parent and focus where they are tapped. */
export interface CameraViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  onReady(capabilities: CameraCapabilities): void;
  onFailure(failure: CameraFailure): void;
}

export interface ScannerViewProps extends CameraViewProps {
  /** Relative to the main lens; clamped to what the device supports. */
  zoomFactor: number;
  /** Called for every analyzed frame, also when `reads` is empty. */
  onFrame(reads: ScannerRead[]): void;
}

export interface PhotoCameraHandle {
  /** Resolves with the URI of a temporary JPEG file. */
  takePhoto(): Promise<string>;
}

export interface PhotoCameraViewProps extends CameraViewProps {
  ref: Ref<PhotoCameraHandle>;
}

export interface CameraService {
  /** Never shows a system prompt. */
  hasPermission(): boolean;
  /** Resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
  ScannerView: ComponentType<ScannerViewProps>;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
}
