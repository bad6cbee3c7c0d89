import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {DOUBLE_TAP_INTERVAL_MS} from '../../components/DoubleTapGuard';
import {useServices} from '../../context/ServicesContext';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {redeemReceipt, reopenReceipt} from '../../state/receiptThunks';
import {selectReceiptById} from '../../state/selectors';
import type {Receipt} from '../../types/receipt';
import {useReceiptActions} from '../receipt/useReceiptActions';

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
  const {offerUndo} = useReceiptActions();
  const [index, setIndex] = useState(0);
  const [lastRedeemed, setLastRedeemed] = useState<Receipt | null>(null);
  const lastTapTimeRef = useRef(0);
  const isLast = index === receiptIds.length - 1;
  const status = useAppSelector(
    state => selectReceiptById(state, receiptIds[index])?.status,
  );

  // A toast could cover the next code, so it waits until the screen closes.
  useEffect(() => {
    if (lastRedeemed !== null) {
      return navigation.addListener('beforeRemove', () =>
        offerUndo(lastRedeemed),
      );
    }
  }, [lastRedeemed, navigation, offerUndo]);

  function isDoubleTap(): boolean {
    return (
      Math.abs(Date.now() - lastTapTimeRef.current) < DOUBLE_TAP_INTERVAL_MS
    );
  }

  function advanceStep(): void {
    if (!isLast) {
      setIndex(index + 1);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  // The edit form, which opens from "No code stored", can redeem the receipt too.
  const skipIfRedeemed = useEffectEvent(() => {
    if (status === 'redeemed') {
      advanceStep();
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => skipIfRedeemed()),
    [navigation],
  );

  return {
    index,
    lastRedeemed,
    skipReceipt() {
      if (!isDoubleTap()) {
        advanceStep();
      }
    },
    redeemAndAdvance(receipt) {
      if (isDoubleTap()) {
        return;
      }
      lastTapTimeRef.current = Date.now();
      haptics.signalSuccess();
      dispatch(redeemReceipt(receipt.id));
      advanceStep();
      if (isLast) {
        offerUndo(receipt);
      } else {
        setLastRedeemed(receipt);
      }
    },
    undoRedemption({id}) {
      lastTapTimeRef.current = Date.now();
      dispatch(reopenReceipt(id));
      setIndex(receiptIds.indexOf(id));
      setLastRedeemed(null);
    },
  };
}
