import {SchematicMap} from '../../src/components/map/SchematicMap';
import type {MapService} from '../../src/services/MapService';

/** The same view as in an Android build without a Google Maps key. */
export const mapStandIn: MapService = {MapView: SchematicMap};
