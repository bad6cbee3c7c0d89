import {type ReactNode, useImperativeHandle} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';

import type {PhotoCameraViewProps} from '../CameraService';
import {BackCamera} from './BackCamera';
import {convertPathToUri} from './fileUri';

export function PhotoCameraView({
  ref,
  ...cameraProps
}: PhotoCameraViewProps): ReactNode {
  // The default container is HEIC on iOS.
  const output = usePhotoOutput({containerFormat: 'jpeg'});

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto(): Promise<string> {
        const {filePath} = await output.capturePhotoToFile(
          {flashMode: 'off'},
          {},
        );
        return convertPathToUri(filePath);
      },
    }),
    [output],
  );

  return <BackCamera {...cameraProps} output={output} zoomFactor={1} />;
}
