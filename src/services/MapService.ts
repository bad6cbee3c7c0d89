import type {ComponentType} from 'react';

import type {MapContent} from '../types/map';

export interface MapService {
  /** Fills its parent, keeps the content in view, and follows the app's theme. */
  MapView: ComponentType<MapContent>;
}
