import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, useWindowDimensions, View} from 'react-native';
import {CropZoom, type CropZoomRefType} from 'react-native-zoom-toolkit';

import {useLayoutSize} from '../../components/useLayoutSize';
import {fitSize} from '../../domain/photoCrop';
import type {Size} from '../../types/geometry';
import {DimmingFrame} from './DimmingFrame';

const FRAME_MARGIN = 16;
const MAX_SCALE = 6;

interface CropViewportProps {
  cropZoomRef: Ref<CropZoomRefType>;
  imageUri: string;
  imageSize: Size;
  frameProportions: Size;
}

/** The image, which pans and zooms behind a fixed frame. */
export function CropViewport({
  cropZoomRef,
  imageUri,
  imageSize,
  frameProportions,
}: CropViewportProps): ReactNode {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  const [viewport, handleLayout] = useLayoutSize({width, height: width});
  const frameSize = fitSize(frameProportions, {
    width: viewport.width - 2 * FRAME_MARGIN,
    height: viewport.height - 2 * FRAME_MARGIN,
  });

  return (
    <View onLayout={handleLayout} style={styles.viewport}>
      <CropZoom
        ref={cropZoomRef}
        cropSize={frameSize}
        resolution={imageSize}
        maxScale={MAX_SCALE}>
        <Image
          aria-label={t('receipt.photo.label')}
          source={{uri: imageUri}}
          resizeMethod="scale"
          style={styles.image}
        />
      </CropZoom>
      <View style={styles.overlay}>
        <DimmingFrame borderRadius={4} style={frameSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  image: {width: '100%', height: '100%'},
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
