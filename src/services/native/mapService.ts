import {Platform} from 'react-native';

import {SchematicMap} from '../../components/map/SchematicMap';
import type {MapService} from '../MapService';
import {buildConfig} from './buildConfig';
import {FocusedStreetMap} from './FocusedStreetMap';
import {StreetMap} from './StreetMap';

// Mounting react-native-maps on Android without a Google Maps key crashes natively.
const AndroidMap = buildConfig.hasGoogleMapsKey
  ? FocusedStreetMap
  : SchematicMap;

export const mapService: MapService = {
  MapView: Platform.OS === 'ios' ? StreetMap : AndroidMap,
};
