import type {TravelMode} from '@bonparat/contract';
import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {ListCard} from '../../../components/ListCard';
import {ScrollScreen} from '../../../components/ScrollScreen';
import {StoreHeader} from '../../../components/StoreHeader';
import {decodePolyline} from '../../../domain/geo';
import {CARD_PADDING} from '../../../theme/metrics';
import type {Store} from '../../../types/store';
import {AddressLookup} from './AddressLookup';
import {MapLayout} from './MapLayout';
import {MapsAppButton} from './MapsAppButton';
import {MatchNotice} from './MatchNotice';
import {RouteStatus} from './RouteStatus';
import {useDirections} from './useDirections';

interface StoreDirectionsProps {
  /** Has coordinates or an address. */
  store: Store;
  onEditStore(): void;
}

export function StoreDirections({
  store,
  onEditStore,
}: StoreDirectionsProps): ReactNode {
  const [mode, setMode] = useState<TravelMode>('walking');
  const directions = useDirections(store, mode);
  const {destination, matchedPlace, position} = directions;
  const route = directions.routeRequest.value;
  const routePoints = useMemo(
    () => (route === null ? [] : decodePolyline(route.polyline)),
    [route],
  );
  const header = <StoreHeader store={store} subtitle={store.address} />;
  const footer = <MapsAppButton store={store} mode={mode} />;

  if (destination === null) {
    return (
      <ScrollScreen footer={footer}>
        <ListCard>{header}</ListCard>
        <AddressLookup directions={directions} onEditStore={onEditStore} />
      </ScrollScreen>
    );
  }
  return (
    <MapLayout
      content={{
        destination,
        pinColorHex: store.colorHex,
        position,
        routePoints,
      }}
      footer={footer}>
      {header}
      <View style={styles.details}>
        {matchedPlace !== null && (
          <MatchNotice
            store={store}
            place={matchedPlace}
            onEditStore={onEditStore}
          />
        )}
        <RouteStatus
          directions={directions}
          mode={mode}
          onChangeMode={setMode}
        />
      </View>
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  details: {gap: 12, paddingHorizontal: CARD_PADDING, paddingBottom: 6},
});
