import type {LayoutChangeEvent} from 'react-native';

import {fitViewport, type MapViewport} from '../../domain/mapViewport';
import type {MapContent} from '../../types/map';
import {useLayoutSize} from '../useLayoutSize';

const ESTIMATED_SIZE = {width: 360, height: 360};

interface FittedViewport {
  viewport: MapViewport;
  /** False while `viewport` has an estimated size. */
  isMeasured: boolean;
  handleLayout(event: LayoutChangeEvent): void;
}

/** Fits `content` into the view that `handleLayout` measures. */
export function useMapViewport(content: MapContent): FittedViewport {
  const [size, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  return {
    viewport: fitViewport(content, size),
    isMeasured: size !== ESTIMATED_SIZE,
    handleLayout,
  };
}
