import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {useForegroundValue, useIsAppActive} from '../../context/useAppState';
import type {
  CameraCapabilities,
  CameraFailure,
  CameraViewProps,
} from '../../services/CameraService';

export type CameraProblem = CameraFailure | 'permissionDenied';

export interface CameraState {
  /** Null until permission is granted, and after a failure. */
  viewProps: CameraViewProps | null;
  problem: CameraProblem | null;
  hasTorch: boolean;
  toggleTorch(): void;
  restartCamera(): void;
}

/** Returns null while the system prompt is open. */
function useCameraPermission(): boolean | null {
  const {camera} = useServices();
  const isGrantedInSettings = useForegroundValue(
    useCallback(() => camera.hasPermission(), [camera]),
  );
  const [isGrantedByPrompt, setIsGrantedByPrompt] = useState<boolean | null>(
    null,
  );

  useEffect(() => {
    if (!camera.hasPermission()) {
      camera
        .requestPermission()
        .then(setIsGrantedByPrompt, () => setIsGrantedByPrompt(false));
    }
  }, [camera]);

  return isGrantedInSettings || isGrantedByPrompt;
}

/** Permission, lifecycle, torch and failures, for both camera screens. */
export function useCamera(): CameraState {
  const isGranted = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  const [capabilities, setCapabilities] = useState<CameraCapabilities>({
    hasTorch: false,
  });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isUsable = isGranted === true && failure === null;

  return {
    viewProps: isUsable
      ? {
          isActive: isFocused && isAppActive,
          isTorchOn,
          onReady: setCapabilities,
          onFailure: setFailure,
        }
      : null,
    problem: isGranted === false ? 'permissionDenied' : failure,
    hasTorch: isUsable && capabilities.hasTorch,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    restartCamera() {
      // A failing torch is reported as a camera error.
      setIsTorchOn(false);
      setFailure(null);
    },
  };
}
