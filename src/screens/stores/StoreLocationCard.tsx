import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ListCard} from '../../components/ListCard';
import {StoreHeader} from '../../components/StoreHeader';
import {Touchable} from '../../components/Touchable';
import {getStoreStreet} from '../../domain/storeLabels';
import {getCoordinates} from '../../domain/storeLocation';
import {LIMITED_FONT_SCALE} from '../../theme/typography';
import type {RootNavigation} from '../../types/navigation';
import type {Store} from '../../types/store';
import {MiniMap} from './MiniMap';
import {NavigateChip} from './NavigateChip';
import {useLocationText} from './useLocationText';

// Beside the chip, a longer name or large text would break inside a word on a narrow screen.
const MAX_INLINE_NAME_LENGTH = 13;

interface StoreLocationCardProps {
  store: Store;
}

export function StoreLocationCard({store}: StoreLocationCardProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const locationText = useLocationText(store);
  const coordinates = getCoordinates(store);
  const {fontScale} = useWindowDimensions();
  const needsFullWidth =
    store.name.length > MAX_INLINE_NAME_LENGTH ||
    fontScale > LIMITED_FONT_SCALE;

  return (
    <ListCard>
      {coordinates && (
        <Touchable
          aria-label={t('map.show')}
          onPress={() => navigation.navigate('StoreMap', {storeId: store.id})}>
          <MiniMap destination={coordinates} pinColorHex={store.colorHex} />
        </Touchable>
      )}
      <StoreHeader
        store={store}
        subtitle={getStoreStreet(store) ?? locationText}>
        <View style={[styles.action, needsFullWidth && styles.ownLine]}>
          <NavigateChip store={store} />
        </View>
      </StoreHeader>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // The chip's hitSlop ends at its parent's bounds, so these extend without taking space.
  action: {
    alignItems: 'flex-end',
    maxWidth: '100%',
    paddingVertical: 6,
    marginVertical: -6,
  },
  ownLine: {width: '100%'},
});
