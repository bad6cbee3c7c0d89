import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {showToast} from '../../components/Toast';
import {useServices} from '../../context/ServicesContext';
import type {PhotoCameraHandle} from '../../services/CameraService';
import {useAppDispatch} from '../../state/hooks';
import {photoCaptureClosed} from '../../state/photoListeners';
import type {RootScreenProps} from '../../types/navigation';
import {CameraLayout} from './CameraLayout';
import {ShutterButton} from './ShutterButton';
import {useCamera} from './useCamera';
import {Viewfinder} from './Viewfinder';

type PhotoSource = 'camera' | 'library';

export function PhotoCaptureScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoCapture'>): ReactNode {
  const {t} = useTranslation();
  const {
    images,
    camera: {PhotoCameraView},
  } = useServices();
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const {target, batch} = route.params;

  useEffect(
    () => () => {
      dispatch(photoCaptureClosed());
    },
    [dispatch],
  );

  async function handleCapture(source: PhotoSource): Promise<void> {
    if (busySource !== null) {
      return;
    }
    setBusySource(source);
    try {
      const sourceUri = await (source === 'camera'
        ? cameraRef.current?.takePhoto()
        : images.pickImage());
      if (sourceUri) {
        const {uri, ...imageSize} = await images.normalizeImage(sourceUri);
        // The shopper can close the camera while the image is being processed.
        if (navigation.isFocused()) {
          navigation.navigate('PhotoCrop', {
            target,
            batch,
            imageUri: uri,
            imageSize,
          });
        }
      }
    } catch {
      if (navigation.isFocused()) {
        showToast({message: t('capture.photo.failed'), isError: true});
      }
    } finally {
      setBusySource(null);
    }
  }

  return (
    <CameraLayout
      title={t('wallet.photographReceipt')}
      camera={camera}
      cameraView={
        camera.viewProps && (
          <PhotoCameraView ref={cameraRef} {...camera.viewProps} />
        )
      }
      buttons={
        <ButtonRow>
          <AppButton
            title={t('capture.photo.pick')}
            icon="photo-library"
            variant="neutral"
            isLoading={busySource === 'library'}
            onPress={() => handleCapture('library')}
          />
          {camera.problem !== null && target === 'newReceipt' && (
            <AppButton
              title={t('wallet.enterManually')}
              icon="keyboard"
              variant="neutral"
              onPress={() =>
                navigation.replace('ReceiptForm', {
                  origin: {kind: 'manual'},
                  batch,
                })
              }
            />
          )}
        </ButtonRow>
      }>
      <Viewfinder shape="receipt" hint={t('capture.photo.hint')} />
      <ShutterButton
        isBusy={busySource === 'camera'}
        onPress={() => handleCapture('camera')}
      />
    </CameraLayout>
  );
}
