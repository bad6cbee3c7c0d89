import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Platform} from 'react-native';

import type {DisplayService} from '../DisplayService';

const UNKNOWN_ANDROID_LEVEL = 0.5;

export const displayService: DisplayService = {
  getBrightness(): Promise<number> {
    // With adaptive brightness the library reads a hidden Android setting, and rejects if it
    // is missing. Android never writes the level back, so an estimate is harmless there.
    return Platform.OS === 'android'
      ? getBrightnessAsync().catch(() => UNKNOWN_ANDROID_LEVEL)
      : getBrightnessAsync();
  },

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
