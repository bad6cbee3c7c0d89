import {Overlay} from '@rneui/themed';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {SheetContent, type SheetContentProps} from './SheetContent';

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetContentProps): ReactNode {
  return (
    <Overlay
      isVisible
      statusBarTranslucent
      navigationBarTranslucent
      pressableProps={{
        accessible: false,
        importantForAccessibility: 'no',
        tabIndex: -1,
      }}
      overlayStyle={styles.overlay}
      onBackdropPress={props.onDismiss}>
      <SheetContent {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignSelf: 'stretch',
    flexShrink: 1,
    marginTop: 'auto',
    padding: 0,
    backgroundColor: 'transparent',
    elevation: 0,
    shadowOpacity: 0,
  },
});
