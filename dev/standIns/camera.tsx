import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react';

import type {
  CameraService,
  CameraViewProps,
  PhotoCameraViewProps,
  ScannerViewProps,
} from '../../src/services/CameraService';
import type {ScannerRead} from '../../src/types/scanner';
import {SAMPLE_PHOTO_URIS} from '../samples';
import {CameraScene} from './CameraScene';
import {decodeImage} from './decodeImage';

const FRAME_INTERVAL_MS = 50;

function ScannerView({onFrame, ...sceneProps}: ScannerViewProps): ReactNode {
  const {isActive} = sceneProps;
  const [imageUri, setImageUri] = useState<string | null>(null);
  const [reads, setReads] = useState<ScannerRead[]>([]);
  const emitFrame = useEffectEvent(() => onFrame(reads));

  useEffect(() => {
    const timer = isActive
      ? setInterval(emitFrame, FRAME_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isActive]);

  async function handleImageChange(uri: string): Promise<void> {
    setImageUri(uri);
    setReads(await decodeImage(uri));
  }

  return (
    <CameraScene
      {...sceneProps}
      imageUri={imageUri}
      onImageChange={handleImageChange}
    />
  );
}

function PhotoCameraView({
  ref,
  ...sceneProps
}: PhotoCameraViewProps): ReactNode {
  const [imageUri, setImageUri] = useState(SAMPLE_PHOTO_URIS['Code 128']);
  useImperativeHandle(ref, () => ({takePhoto: async () => imageUri}));
  return (
    <CameraScene
      {...sceneProps}
      imageUri={imageUri}
      onImageChange={setImageUri}
    />
  );
}

/** `problem` is the page's `camera` parameter: `denied`, `noCamera` or `cameraError`. */
export function createCameraStandIn(problem: string | null): CameraService {
  const isGranted = problem !== 'denied';
  const permission = {
    hasPermission: () => isGranted,
    requestPermission: async () => isGranted,
  };
  if (problem !== 'noCamera' && problem !== 'cameraError') {
    return {...permission, ScannerView, PhotoCameraView};
  }

  const FailingView = ({onFailure}: CameraViewProps): ReactNode => {
    useEffect(() => onFailure(problem), [onFailure]);
    return null;
  };
  return {
    ...permission,
    ScannerView: FailingView,
    PhotoCameraView: FailingView,
  };
}
