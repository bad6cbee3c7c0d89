import {Platform} from 'react-native';

import {SchematicMap} from '../../components/map/SchematicMap';
import type {MapService} from '../MapService';
import {buildConfig} from './buildConfig';
import {StreetMap} from './StreetMap';

// Mounting react-native-maps on Android without a Google Maps key crashes natively.
const hasStreetMap = Platform.OS === 'ios' || buildConfig.hasGoogleMapsKey;

export const mapService: MapService = {
  MapView: hasStreetMap ? StreetMap : SchematicMap,
};
