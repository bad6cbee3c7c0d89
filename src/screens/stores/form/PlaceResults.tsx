import {
  type Coordinates,
  getDistanceMeters,
  type Place,
} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useColors} from '../../../context/ThemeContext';
import {getShopName} from '../../../domain/storeLocation';
import {formatDistance} from '../../../domain/travel';
import {useFormatters} from '../../../i18n/useFormatters';
import {joinParts} from '../../../utils/joinParts';
import {OpenStreetMapCredit} from '../OpenStreetMapCredit';

interface PlaceRowProps {
  place: Place;
  position: Coordinates | null;
  onPress(): void;
}

function PlaceRow({place, position, onPress}: PlaceRowProps): ReactNode {
  const colors = useColors();
  const {language} = useFormatters();
  const distance =
    position && formatDistance(getDistanceMeters(position, place), language);

  return (
    <Touchable
      aria-label={joinParts([place.name, place.address, distance], ', ')}
      onPress={onPress}
      style={[styles.row, {borderColor: colors.divider}]}>
      <Icon
        name={getShopName(place) === null ? 'place' : 'storefront'}
        color="secondaryText"
      />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyMedium" style={styles.name}>
            {place.name}
          </AppText>
          {distance !== null && (
            <AppText variant="detail" color="secondaryText">
              {distance}
            </AppText>
          )}
        </View>
        <AppText variant="detail" color="secondaryText">
          {place.address}
        </AppText>
      </View>
    </Touchable>
  );
}

interface PlaceResultsProps {
  places: Place[];
  /** Adds the straight-line distance to each row. */
  position: Coordinates | null;
  onSelect(place: Place): void;
}

export function PlaceResults({
  places,
  position,
  onSelect,
}: PlaceResultsProps): ReactNode {
  return (
    <>
      <View>
        {places.map(place => (
          <PlaceRow
            key={place.placeRef}
            place={place}
            position={position}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
      <OpenStreetMapCredit />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderBottomWidth: 1,
  },
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: {flexShrink: 1},
});
