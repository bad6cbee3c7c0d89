import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {useColors} from '../../context/ThemeContext';
import type {Receipt} from '../../types/receipt';
import {ReceiptRow, type ReceiptRowProps} from './ReceiptRow';
import {SwipeAction} from './SwipeAction';

function SwipeableRow(props: ReceiptRowProps): ReactNode {
  const {receipt, actions} = props;
  const {t} = useTranslation();
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasSwipedRef = useRef(false);

  // The list recycles this row for other receipts, which must not inherit its open state.
  useEffect(() => {
    if (!wasSwipedRef.current) {
      return;
    }
    wasSwipedRef.current = false;
    swipeableRef.current?.reset();
    // reset() leaves the tap-to-close gesture enabled, which swallows the row's taps on iOS.
    swipeableRef.current?.close();
  }, [receipt.id]);

  function runAction(action: (receipt: Receipt) => void): void {
    swipeableRef.current?.close();
    action(receipt);
  }

  // `direction` is that of the swipe, not the side that opens.
  function handleWillOpen(direction: SwipeDirection): void {
    wasSwipedRef.current = true;
    if (direction === SwipeDirection.RIGHT) {
      runAction(actions.openRedeemView);
    }
  }

  // Screen readers reach the same actions through the row's accessibility actions.
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID={`swipeable-${receipt.id}`}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={handleWillOpen}
      childrenContainerStyle={{backgroundColor: colors.card}}
      renderLeftActions={() => (
        <View aria-hidden style={styles.actions}>
          <SwipeAction
            icon="qr-code-2"
            title={t('receipt.redeem')}
            background="primary"
            onPress={() => runAction(actions.openRedeemView)}
          />
        </View>
      )}
      renderRightActions={() => (
        <View aria-hidden style={styles.actions}>
          <SwipeAction
            icon="check"
            title={t('receipt.markRedeemed')}
            background="successFill"
            onPress={() => runAction(actions.markRedeemed)}
          />
          <SwipeAction
            icon="delete-outline"
            title={t('common.delete')}
            background="errorFill"
            onPress={() => runAction(actions.confirmDeletion)}
          />
        </View>
      )}>
      <ReceiptRow {...props} />
    </ReanimatedSwipeable>
  );
}

export const SwipeableReceiptRow = memo(SwipeableRow);

const styles = StyleSheet.create({
  actions: {flexDirection: 'row'},
});
