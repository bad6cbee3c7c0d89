import {StackActions} from '@react-navigation/native';

import type {RootNavigation, RootStackParamList} from '../../types/navigation';

/** Closes the screens above the open receipt form, and hands it `result` without touching its draft. */
export function returnToReceiptForm(
  navigation: Pick<RootNavigation, 'dispatch'>,
  result: Omit<RootStackParamList['ReceiptForm'], 'origin'>,
): void {
  navigation.dispatch(StackActions.popTo('ReceiptForm', result, {merge: true}));
}
