import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Platform} from 'react-native';

import type {DisplayService} from '../DisplayService';

export const displayService: DisplayService = {
  getBrightness: getBrightnessAsync,
  setBrightness: setBrightnessAsync,

  restoreBrightness(previousLevel: number): Promise<void> {
    // On Android, any level that is written stays as a fixed override of the window.
    return Platform.OS === 'android'
      ? restoreSystemBrightnessAsync()
      : setBrightnessAsync(previousLevel);
  },

  setKeepAwake(isEnabled: boolean): Promise<void> {
    return isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
  },
};
