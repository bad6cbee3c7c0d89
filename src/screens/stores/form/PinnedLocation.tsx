import type {Coordinates} from '@bonparat/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppInput} from '../../../components/AppInput';
import {AppText} from '../../../components/AppText';
import {Field} from '../../../components/Field';
import {IconButton} from '../../../components/IconButton';
import {useColors} from '../../../context/ThemeContext';
import type {StoreLocation} from '../../../domain/storeLocation';
import {INPUT_RADIUS} from '../../../theme/metrics';
import {MiniMap} from '../MiniMap';
import {OpenStreetMapCredit} from '../OpenStreetMapCredit';
import {useDraftColorHex} from './useDraftColorHex';

interface PinnedLocationProps {
  location: StoreLocation;
  coordinates: Coordinates;
  error: string | undefined;
  onChangeAddress(text: string): void;
  onRemove(): void;
}

/** A location with coordinates. The address of a search result is read-only, so it always describes the pin. */
export function PinnedLocation({
  location: {address, placeRef},
  coordinates,
  error,
  onChangeAddress,
  onRemove,
}: PinnedLocationProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const colorHex = useDraftColorHex();
  const isSearchResult = placeRef !== null;

  return (
    <>
      <Field
        label={t('stores.location.label')}
        error={isSearchResult ? error : undefined}>
        <View style={[styles.frame, {backgroundColor: colors.input}]}>
          <MiniMap destination={coordinates} pinColorHex={colorHex} />
          <View style={styles.row}>
            <AppText variant="bodyMedium" style={styles.address}>
              {(isSearchResult && address) || t('stores.location.pinned')}
            </AppText>
            <IconButton
              icon="close"
              label={t('stores.location.remove')}
              onPress={onRemove}
            />
          </View>
        </View>
        {isSearchResult && <OpenStreetMapCredit />}
      </Field>
      {!isSearchResult && (
        <Field
          label={t('stores.location.address')}
          hint={t('stores.location.addressHint')}
          error={error}>
          <AppInput
            label={t('stores.location.address')}
            value={address ?? ''}
            autoCorrect={false}
            returnKeyType="done"
            hasError={error !== undefined}
            onChangeText={onChangeAddress}
          />
        </Field>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: INPUT_RADIUS, overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: 12},
  address: {flex: 1, paddingVertical: 8},
});
