import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useServices} from '../../context/ServicesContext';
import type {MapContent} from '../../types/map';

type MiniMapProps = Pick<MapContent, 'destination' | 'pinColorHex'>;

/** A map with the pin alone. It takes no touches, so the screen around it scrolls. */
export function MiniMap(props: MiniMapProps): ReactNode {
  const {MapView} = useServices().maps;
  return (
    <View aria-hidden style={styles.frame}>
      <MapView {...props} position={null} routePoints={[]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: 132, pointerEvents: 'none'},
});
