import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppInput} from '../../../components/AppInput';
import {Field} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {parseColorHex} from '../../../domain/storeForm';
import {CARD_MARGIN, CARD_PADDING} from '../../../theme/metrics';
import {STORE_COLOR_PRESETS} from '../../../theme/storeColors';
import {ColorSwatch, SWATCH_SIZE} from './ColorSwatch';
import {useStoreField} from './useStoreField';

type PresetName = keyof typeof STORE_COLOR_PRESETS;

const PRESET_NAMES = Object.keys(STORE_COLOR_PRESETS) as PresetName[];
const SIX_COLUMN_MIN_WIDTH = 6 * SWATCH_SIZE + 2 * (CARD_MARGIN + CARD_PADDING);

export function ColorField(): ReactNode {
  const {t} = useTranslation();
  const {value, error, onChange} = useStoreField('color');
  const {width} = useWindowDimensions();
  const cellStyle =
    width >= SIX_COLUMN_MIN_WIDTH ? styles.sixColumns : styles.fourColumns;

  return (
    <Field label={t('stores.color')} error={error}>
      <View
        role="radiogroup"
        aria-label={t('stores.color')}
        style={styles.grid}>
        {PRESET_NAMES.map(name => (
          <View key={name} style={[styles.cell, cellStyle]}>
            <ColorSwatch
              label={t(`stores.colors.${name}`)}
              colorHex={STORE_COLOR_PRESETS[name]}
              isSelected={STORE_COLOR_PRESETS[name] === parseColorHex(value)}
              onPress={() => onChange(STORE_COLOR_PRESETS[name])}
            />
          </View>
        ))}
      </View>
      <AppInput
        label={t('stores.colorCode')}
        value={value}
        placeholder="#RRGGBB"
        prefix={<Icon name="palette" size={20} />}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        hasError={error !== undefined}
        onChangeText={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 4},
  cell: {alignItems: 'center'},
  // Both are rounded down, so that pixel rounding cannot wrap a row's last cell.
  sixColumns: {width: '16.6%'},
  fourColumns: {width: '24.9%'},
});
