import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Closes the screen of a deleted record. It waits for focus, because `goBack` closes the topmost screen. */
export function useCloseAfterDeletion(isDeleted: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);
}
