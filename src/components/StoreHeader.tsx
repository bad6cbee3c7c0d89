import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useFormatters} from '../i18n/useFormatters';
import {CARD_PADDING} from '../theme/metrics';
import type {Store} from '../types/store';
import {AppText} from './AppText';
import {StoreAvatar} from './StoreAvatar';

const AVATAR_COLUMN_WIDTH = 48;
const MIN_TEXT_WIDTH = 100;
const AVERAGE_LETTER_WIDTH = 10;

interface StoreHeaderProps {
  store: Store | null;
  subtitle: string | null;
  /** Right-aligned; moves to its own line when the row is too narrow. */
  children?: ReactNode;
}

/** A row with a store's avatar and name. */
export function StoreHeader({
  store,
  subtitle,
  children,
}: StoreHeaderProps): ReactNode {
  const {formatStoreName} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const name = formatStoreName(store);
  // Squeezed beside `children`, a long name would break inside a word.
  const textWidth = Math.max(
    MIN_TEXT_WIDTH,
    name.length * AVERAGE_LETTER_WIDTH,
  );
  const flexBasis = AVATAR_COLUMN_WIDTH + textWidth * fontScale;

  return (
    <View style={styles.row}>
      <View style={[styles.identity, {flexBasis}]}>
        <StoreAvatar store={store} />
        <View style={styles.texts}>
          <AppText variant="title">{name}</AppText>
          {subtitle !== null && (
            <AppText variant="detail" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1},
});
