import {useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import type {Size} from '../types/geometry';
import {ReceiptPhoto} from './ReceiptPhoto';
import {ZoomButtons} from './ZoomButtons';

const MAX_SCALE = 6;

interface ZoomablePhotoProps {
  photoRef: string;
  size: Size;
}

export function ZoomablePhoto({photoRef, size}: ZoomablePhotoProps): ReactNode {
  const zoomRef = useRef<ResumableZoomRefType>(null);

  function handleZoom(factor: number): void {
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);
  }

  return (
    <View style={[styles.viewport, size]}>
      <ResumableZoom ref={zoomRef} maxScale={MAX_SCALE}>
        <ReceiptPhoto photoRef={photoRef} style={size} />
      </ResumableZoom>
      <View style={styles.buttons}>
        <ZoomButtons onZoom={handleZoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  buttons: {position: 'absolute', right: 12, bottom: 12, gap: 8},
});
