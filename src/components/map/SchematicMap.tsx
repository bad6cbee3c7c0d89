import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

import {useScheme} from '../../context/ThemeContext';
import {getScaleMeters, projectCoordinates} from '../../domain/mapViewport';
import {MAP_COLORS} from '../../theme/mapColors';
import type {MapContent} from '../../types/map';
import {MapLegend} from './MapLegend';
import {DistanceRings, PositionDot, RouteLine, StorePin} from './mapShapes';
import {useMapViewport} from './useMapViewport';

const MIN_SCALE_LENGTH_DP = 32;

/** Draws pin, position and route to scale where no street map is available. */
export function SchematicMap(content: MapContent): ReactNode {
  const {destination, pinColorHex, position, routePoints} = content;
  const {background, ring} = MAP_COLORS[useScheme()];
  const {viewport, isMeasured, handleLayout} = useMapViewport(content);
  const scaleMeters = getScaleMeters(
    MIN_SCALE_LENGTH_DP * viewport.metersPerDp,
  );
  const scaleLengthDp = scaleMeters / viewport.metersPerDp;
  const pinPoint = projectCoordinates(destination, viewport);

  return (
    <View
      onLayout={handleLayout}
      style={[styles.map, {backgroundColor: background}]}>
      {isMeasured && (
        <>
          {/* react-native-svg would truncate a numeric width or height to whole dp. */}
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <DistanceRings
              center={pinPoint}
              spacing={scaleLengthDp}
              maxRadius={Math.hypot(viewport.size.width, viewport.size.height)}
              color={ring}
            />
            {routePoints.length > 0 && (
              <RouteLine
                points={routePoints.map(point =>
                  projectCoordinates(point, viewport),
                )}
              />
            )}
            {position && (
              <PositionDot {...projectCoordinates(position, viewport)} />
            )}
            <StorePin {...pinPoint} colorHex={pinColorHex} />
          </Svg>
          <MapLegend scaleMeters={scaleMeters} scaleLengthDp={scaleLengthDp} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, overflow: 'hidden'},
});
