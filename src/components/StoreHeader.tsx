import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../i18n/useFormatters';
import {CARD_PADDING} from '../theme/metrics';
import type {Store} from '../types/store';
import {AppText} from './AppText';
import {StoreAvatar} from './StoreAvatar';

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
  return (
    <View style={styles.row}>
      <View style={styles.identity}>
        <StoreAvatar store={store} />
        <View style={styles.texts}>
          <AppText variant="title">{formatStoreName(store)}</AppText>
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
    flexBasis: 148,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {flex: 1},
});
