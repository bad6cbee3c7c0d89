import type {Place} from '@bonparat/contract';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppInput} from '../../../components/AppInput';
import {Field} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {useColors} from '../../../context/ThemeContext';
import {InlineProgress} from '../InlineProgress';
import {RequestFailureNotice} from '../RequestFailureNotice';
import {usePlaceSearch} from '../usePlaceSearch';
import {PlaceResults} from './PlaceResults';
import {useGrantedPosition} from './useGrantedPosition';

interface PlaceSearchProps {
  /** The query, which is saved as the address unless a result is selected. */
  text: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onFocusChange(isFocused: boolean): void;
  onSelect(place: Place): void;
}

export function PlaceSearch({
  text,
  error,
  onChangeText,
  onFocusChange,
  onSelect,
}: PlaceSearchProps): ReactNode {
  const {t} = useTranslation();
  const colors = useColors();
  const position = useGrantedPosition();
  const search = usePlaceSearch(text, position);
  // The last results stay while the next ones load, so the list does not collapse at each key.
  const places = search.value ?? search.previousValue ?? [];
  const isRefreshing = search.isLoading && places.length > 0;

  // A focused input that unmounts fires no blur event.
  useEffect(() => () => onFocusChange(false), [onFocusChange]);

  return (
    <>
      <Field label={t('stores.location.label')} error={error}>
        <AppInput
          label={t('stores.search.label')}
          value={text}
          placeholder={t('stores.search.placeholder')}
          prefix={
            isRefreshing ? (
              <ActivityIndicator
                aria-label={t('stores.search.running')}
                color={colors.accent}
              />
            ) : (
              <Icon name="search" size={20} />
            )
          }
          suffix={
            <View style={styles.clearButton}>
              {text !== '' && (
                <IconButton
                  icon="close"
                  label={t('stores.search.clear')}
                  color="secondaryText"
                  onPress={() => onChangeText('')}
                />
              )}
            </View>
          }
          autoCorrect={false}
          returnKeyType="search"
          hasError={error !== undefined}
          onChangeText={onChangeText}
          onFocus={() => onFocusChange(true)}
          onBlur={() => onFocusChange(false)}
        />
        {places.length > 0 && (
          <PlaceResults
            places={places}
            position={position}
            onSelect={onSelect}
          />
        )}
      </Field>
      {search.isLoading && !isRefreshing && (
        <InlineProgress
          title={t('stores.search.running')}
          onCancel={search.cancelRequest}
        />
      )}
      {(search.isLoading || places.length > 0) && (
        <Notice message={t('stores.search.hint')} />
      )}
      {search.failure !== null && (
        <RequestFailureNotice
          failure={search.failure}
          title={t(`stores.search.failures.${search.failure}`)}
          message={t('stores.search.fallback')}
          onRetry={search.retryRequest}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the input's border and padding instead of enlarging the input.
  clearButton: {marginVertical: -2, marginRight: -12},
});
