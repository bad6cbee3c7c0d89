import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {MapContent} from '../../types/map';
import {StreetMap} from './StreetMap';

/**
 * Unmounts the map while another screen covers it. On Android, a map that is attached again
 * leaks its previous renderer and restores a route that was removed meanwhile.
 */
export function FocusedStreetMap(content: MapContent): ReactNode {
  const isFocused = useIsFocused();
  return isFocused && <StreetMap {...content} />;
}
