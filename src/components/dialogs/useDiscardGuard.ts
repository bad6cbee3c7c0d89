import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowDialog} from './DialogProvider';

interface DiscardGuard {
  /** Lets the screen close without the question. Call it after saving. */
  disableGuard(): void;
  confirmDiscard(onDiscard: () => void): void;
}

/** Asks before a screen with unsaved changes closes, whether by button, gesture or back key. */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscarded?: () => void,
): DiscardGuard {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isDisabledRef = useRef(false);

  function confirmDiscard(onDiscard: () => void): void {
    showDialog({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      buttons: [
        {
          title: t('common.discard.confirm'),
          variant: 'destructive',
          onPress: onDiscard,
        },
      ],
      cancelTitle: t('common.discard.cancel'),
    });
  }

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      confirmDiscard(() => {
        navigation.dispatch(data.action);
        onDiscarded?.();
      });
    }
  });

  return {
    confirmDiscard,
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
