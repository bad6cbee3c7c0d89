import type {Coordinates} from '@bonparat/contract';
import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, Polyline, type LatLng} from 'react-native-maps';

import {useMapViewport} from '../../components/map/useMapViewport';
import {useColors, useScheme} from '../../context/ThemeContext';
import type {MapContent} from '../../types/map';

const ANIMATION_DURATION_MS = 300;
const ROUTE_WIDTH = 5;

function toLatLng({lat, lng}: Coordinates): LatLng {
  return {latitude: lat, longitude: lng};
}

/** Apple Maps on iOS and Google Maps on Android. */
export function StreetMap(content: MapContent): ReactNode {
  const {destination, pinColorHex, position, routePoints} = content;
  const scheme = useScheme();
  const colors = useColors();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const {viewport, isMeasured, handleLayout} = useMapViewport(content);
  const {center, latSpan, lngSpan} = viewport;
  const region = useMemo(
    () => ({
      latitude: center.lat,
      longitude: center.lng,
      latitudeDelta: latSpan,
      longitudeDelta: lngSpan,
    }),
    [center.lat, center.lng, latSpan, lngSpan],
  );

  // Android ignores the command before the map is ready, and throws while the map has no size.
  // fitToCoordinates would zoom in to the maximum for a pin alone.
  useEffect(() => {
    if (isReady && isMeasured) {
      mapRef.current?.animateToRegion(region, ANIMATION_DURATION_MS);
    }
  }, [isMeasured, isReady, region]);

  return (
    <MapView
      // Android reads userInterfaceStyle only when it creates the view, and never in lite mode.
      key={scheme}
      ref={mapRef}
      userInterfaceStyle={scheme}
      initialRegion={region}
      showsUserLocation={position !== null}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onLayout={handleLayout}
      onMapReady={() => setIsReady(true)}
      style={styles.map}>
      {/* Android keeps only the hue of pinColor. */}
      <Marker coordinate={toLatLng(destination)} pinColor={pinColorHex} />
      {/* On Android a new child overwrites the one at its index, so the optional child is last. */}
      {routePoints.length > 0 && (
        <Polyline
          coordinates={routePoints.map(toLatLng)}
          strokeColor={colors.accent}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
});
