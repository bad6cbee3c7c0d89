import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import type {Size} from '../types/geometry';

/** Returns a view's size, which is `estimatedSize` until the returned `onLayout` handler has run. */
export function useLayoutSize(
  estimatedSize: Size,
): [Size, (event: LayoutChangeEvent) => void] {
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setMeasuredSize({width: layout.width, height: layout.height});
    }
  }

  return [measuredSize ?? estimatedSize, handleLayout];
}
