import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getContrastingColor, NO_STORE_COLOR} from '../theme/storeColors';
import type {Store} from '../types/store';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface StoreAvatarProps {
  store: Pick<Store, 'name' | 'colorHex'> | null;
  size?: number;
}

/** The store's initial on its color. */
export function StoreAvatar({store, size = 36}: StoreAvatarProps): ReactNode {
  const backgroundColor = store?.colorHex ?? NO_STORE_COLOR;
  return (
    <View
      aria-hidden
      testID="store-avatar"
      style={[styles.avatar, {width: size, height: size, backgroundColor}]}>
      {store === null ? (
        <Icon name="receipt-long" color="onFill" size={20} />
      ) : (
        <AppText
          variant="amount"
          allowFontScaling={false}
          style={{color: getContrastingColor(backgroundColor)}}>
          {[...store.name][0]?.toUpperCase()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {borderRadius: 10, alignItems: 'center', justifyContent: 'center'},
});
