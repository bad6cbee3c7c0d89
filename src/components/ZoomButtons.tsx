import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton';

const ZOOM_STEP = 1.4;

interface ZoomButtonsProps {
  /** `factor` multiplies the current scale. */
  onZoom(factor: number): void;
}

/** The buttons that do what a pinch does. */
export function ZoomButtons({onZoom}: ZoomButtonsProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="zoom-in"
        label={t('receipt.photo.zoomIn')}
        color="onFill"
        background="neutralFill"
        onPress={() => onZoom(ZOOM_STEP)}
      />
      <IconButton
        icon="zoom-out"
        label={t('receipt.photo.zoomOut')}
        color="onFill"
        background="neutralFill"
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
    </>
  );
}
