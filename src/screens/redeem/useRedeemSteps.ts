import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';

import {useServices} from '../../context/ServicesContext';
import {useAppDispatch} from '../../state/hooks';
import {redeemReceipt, reopenReceipt} from '../../state/receiptThunks';
import type {Receipt} from '../../types/receipt';
import {useReceiptActions} from '../receipt/useReceiptActions';

// No till scans a code this quickly, so a second tap within this time is a double tap.
const DOUBLE_TAP_INTERVAL_MS = 600;

export interface RedeemSteps {
  index: number;
  /** The receipt that Undo would reopen. */
  lastRedeemed: Receipt | null;
  redeemAndAdvance(receipt: Receipt): void;
  skipReceipt(): void;
  undoRedemption(receipt: Receipt): void;
}

/** Steps through `receiptIds`, and closes the screen after the last one. */
export function useRedeemSteps(receiptIds: string[]): RedeemSteps {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const {markRedeemed} = useReceiptActions();
  const [index, setIndex] = useState(0);
  const [lastRedeemed, setLastRedeemed] = useState<Receipt | null>(null);
  const lastTapTimeRef = useRef(0);
  const isLast = index === receiptIds.length - 1;

  function advanceStep(): void {
    if (!isLast) {
      setIndex(index + 1);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    index,
    lastRedeemed,
    skipReceipt: advanceStep,
    redeemAndAdvance(receipt) {
      if (
        Math.abs(Date.now() - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS
      ) {
        return;
      }
      lastTapTimeRef.current = Date.now();
      haptics.signalSuccess();
      // A toast could cover the next code, so only the last receipt gets one.
      if (isLast) {
        markRedeemed(receipt);
      } else {
        dispatch(redeemReceipt(receipt.id));
        setLastRedeemed(receipt);
      }
      advanceStep();
    },
    undoRedemption({id}) {
      dispatch(reopenReceipt(id));
      setIndex(receiptIds.indexOf(id));
      setLastRedeemed(null);
    },
  };
}
