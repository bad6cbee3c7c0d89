import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Chip} from '../../components/Chip';
import {ALL_STORES, type StoreFilter} from '../../domain/historyFilter';
import {useAppSelector} from '../../state/hooks';
import {selectStoresByRecentUse} from '../../state/selectors';
import {CARD_MARGIN, TOUCH_TARGET} from '../../theme/metrics';
import {NO_STORE_COLOR} from '../../theme/storeColors';
import {useHistoryLabels} from './useHistoryLabels';

interface FilterOption {
  value: StoreFilter;
  title: string;
  colorHex?: string;
}

interface StoreFilterBarProps {
  filter: StoreFilter;
  onChange(filter: StoreFilter): void;
}

export function StoreFilterBar({
  filter,
  onChange,
}: StoreFilterBarProps): ReactNode {
  const {t} = useTranslation();
  const {formatStore} = useHistoryLabels();
  const stores = useAppSelector(selectStoresByRecentUse);
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<StoreFilter, number>());

  // The legend can select a store whose chip is out of view.
  useEffect(() => {
    const chipOffset = chipOffsets.current.get(filter) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, chipOffset - TOUCH_TARGET),
    });
  }, [filter]);

  if (stores.length === 0) {
    return null;
  }
  const options: FilterOption[] = [
    {value: ALL_STORES, title: t('history.filter.allStores')},
    ...[...stores, null].map(store => ({
      value: store?.id ?? null,
      title: formatStore(store),
      colorHex: store?.colorHex ?? NO_STORE_COLOR,
    })),
  ];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}>
      <View
        role="radiogroup"
        aria-label={t('history.filter.label')}
        style={styles.chips}>
        {options.map(({value, title, colorHex}) => (
          <View
            key={String(value)}
            onLayout={({nativeEvent}) =>
              chipOffsets.current.set(value, nativeEvent.layout.x)
            }
            style={styles.cell}>
            <Chip
              role="radio"
              variant="onPage"
              title={title}
              icon={value === filter && colorHex ? 'check' : undefined}
              dotColorHex={colorHex}
              isSelected={value === filter}
              onPress={() => onChange(value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {marginTop: 6, marginBottom: -6},
  chips: {flexDirection: 'row', gap: 8, paddingHorizontal: CARD_MARGIN},
  // A chip's hitSlop ends at its parent's bounds.
  cell: {paddingVertical: 6},
});
