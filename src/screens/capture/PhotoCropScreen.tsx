import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import uuid from 'react-native-uuid';

import {AppButton} from '../../components/AppButton';
import {Chip} from '../../components/Chip';
import {ChipRow} from '../../components/ChipRow';
import {DarkScreen} from '../../components/DarkScreen';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/Toast';
import {TopBar} from '../../components/TopBar';
import {ZoomButtons} from '../../components/ZoomButtons';
import {rotateSize} from '../../domain/photoCrop';
import {useAppDispatch} from '../../state/hooks';
import {draftPhotoReleased} from '../../state/photoListeners';
import {saveEditedPhoto, savePendingPhoto} from '../../state/photoThunks';
import {CARD_MARGIN} from '../../theme/metrics';
import type {RootScreenProps} from '../../types/navigation';
import {returnToReceiptForm} from '../receiptForm/returnToReceiptForm';
import {CropViewport} from './CropViewport';
import {useCropEditor} from './useCropEditor';

const FRAME_SHAPES = ['whole', 'short', 'medium', 'long'] as const;
const RECEIPT_PROPORTIONS = {
  short: {width: 1, height: 1},
  medium: {width: 3, height: 5},
  long: {width: 2, height: 5},
};

type FrameShape = (typeof FRAME_SHAPES)[number];

export function PhotoCropScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoCrop'>): ReactNode {
  const {target, batch, imageUri, imageSize} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const editor = useCropEditor(imageSize);
  const [shape, setShape] = useState<FrameShape>('whole');
  const [isSaving, setIsSaving] = useState(false);

  function handleShapeChange(nextShape: FrameShape): void {
    setShape(nextShape);
    editor.centerImage();
  }

  function openNewReceipt(photoRef: string): void {
    const pendingPhotoId = uuid.v4();
    // As a pending photo it survives if the app is killed. The form reports a full wallet on Save.
    dispatch(savePendingPhoto(photoRef, pendingPhotoId));
    if (batch) {
      navigation.popTo('Scanner', {batch});
    } else {
      navigation.popToTop();
    }
    navigation.navigate('ReceiptForm', {
      origin: {kind: 'photo', photoRef, pendingPhotoId, isNewPhoto: true},
      batch,
    });
  }

  function deliverPhoto(photoRef: string): void {
    if (!navigation.isFocused()) {
      dispatch(draftPhotoReleased(photoRef));
    } else if (target !== 'newReceipt') {
      returnToReceiptForm(navigation, {capturedPhotoRef: photoRef});
    } else {
      openNewReceipt(photoRef);
    }
  }

  async function handleConfirm(): Promise<void> {
    setIsSaving(true);
    try {
      deliverPhoto(await dispatch(saveEditedPhoto(imageUri, editor.getEdit())));
    } catch {
      showToast({message: t('capture.crop.saveFailed'), isError: true});
      setIsSaving(false);
    }
  }

  return (
    <DarkScreen>
      <TopBar
        title={t('capture.crop.title')}
        color="onFill"
        onClose={navigation.goBack}
      />
      <CropViewport
        cropZoomRef={editor.cropZoomRef}
        imageUri={imageUri}
        imageSize={imageSize}
        frameProportions={
          shape === 'whole'
            ? rotateSize(imageSize, editor.rotationDegrees)
            : RECEIPT_PROPORTIONS[shape]
        }
      />
      <ScrollView
        bounces={false}
        style={styles.panel}
        contentContainerStyle={styles.controls}>
        <ChipRow isCentered>
          {FRAME_SHAPES.map(frameShape => (
            <Chip
              key={frameShape}
              title={t(`capture.crop.shapes.${frameShape}`)}
              role="radio"
              variant="onCamera"
              isSelected={frameShape === shape}
              onPress={() => handleShapeChange(frameShape)}
            />
          ))}
        </ChipRow>
        <View style={styles.tools}>
          <IconButton
            icon="rotate-right"
            label={t('capture.crop.rotate')}
            color="onFill"
            background="neutralFill"
            onPress={editor.rotateImage}
          />
          <ZoomButtons onZoom={editor.zoomImage} />
        </View>
        <Notice
          icon="lock-outline"
          message={
            target !== 'attachment'
              ? t('capture.crop.privacy')
              : t('capture.crop.localOnly')
          }
        />
      </ScrollView>
      <View style={styles.footer}>
        <AppButton
          title={t('capture.crop.confirm')}
          icon="check"
          isLoading={isSaving}
          onPress={handleConfirm}
        />
      </View>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  panel: {flexGrow: 0, maxHeight: '35%'},
  controls: {gap: 12, paddingHorizontal: CARD_MARGIN, paddingTop: 6},
  tools: {flexDirection: 'row', justifyContent: 'center', gap: 12},
  footer: {padding: CARD_MARGIN},
});
