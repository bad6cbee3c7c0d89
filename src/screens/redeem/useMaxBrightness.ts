import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useIsAppActive} from '../../context/useAppState';
import {
  maxBrightnessReleased,
  maxBrightnessRequested,
} from '../../state/brightnessListeners';
import {useAppDispatch} from '../../state/hooks';

/** Holds maximum brightness and keeps the screen awake while this screen is in front. */
export function useMaxBrightness(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return;
    }
    dispatch(maxBrightnessRequested());
    return () => {
      dispatch(maxBrightnessReleased());
    };
  }, [dispatch, isAppActive, isFocused]);
}
