import {useRef, useState, type RefObject} from 'react';
import type {CropZoomRefType} from 'react-native-zoom-toolkit';

import {clampCrop, getStoredPhotoSize} from '../../domain/photoCrop';
import type {ImageEdit} from '../../services/ImageService';
import type {Size} from '../../types/geometry';

interface CropEditor {
  cropZoomRef: RefObject<CropZoomRefType | null>;
  rotationDegrees: number;
  rotateImage(): void;
  /** Call it when the frame changes, because the old offset may lie outside the new bounds. */
  centerImage(): void;
  zoomImage(factor: number): void;
  getEdit(): ImageEdit;
}

/** Drives a mounted `CropZoom` that shows an image of `imageSize` pixels. */
export function useCropEditor(imageSize: Size): CropEditor {
  const cropZoomRef = useRef<CropZoomRefType>(null);
  const [rotationDegrees, setRotationDegrees] = useState(0);

  function getCropZoom(): CropZoomRefType {
    if (cropZoomRef.current === null) {
      throw new Error('cropZoomRef is not attached to a CropZoom');
    }
    return cropZoomRef.current;
  }

  return {
    cropZoomRef,
    rotationDegrees,
    // Not animated, because a crop that is read during the animation has an arbitrary angle.
    rotateImage() {
      getCropZoom().rotate(false);
      setRotationDegrees((rotationDegrees + 90) % 360);
    },
    centerImage() {
      getCropZoom().setTransformState(
        {...getCropZoom().getState(), translateX: 0, translateY: 0},
        false,
      );
    },
    zoomImage(factor) {
      const state = getCropZoom().getState();
      getCropZoom().setTransformState(
        {...state, scale: state.scale * factor},
        false,
      );
    },
    getEdit() {
      const {originX, originY, width, height} = getCropZoom().crop().crop;
      const crop = clampCrop(
        {x: originX, y: originY, width, height},
        imageSize,
        rotationDegrees,
      );
      return {rotationDegrees, crop, outputSize: getStoredPhotoSize(crop)};
    },
  };
}
