import {trigger} from 'react-native-haptic-feedback';

import type {HapticService} from '../HapticService';

export const hapticService: HapticService = {
  signalSuccess(): void {
    // The library's `notificationSuccess` is two pulses, which feels like two scans.
    trigger('impactHeavy', {enableVibrateFallback: true});
  },
};
