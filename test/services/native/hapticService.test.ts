import {trigger} from 'react-native-haptic-feedback';

import {hapticService} from '../../../src/services/native/hapticService';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it('requests a single pulse, also on a device without a haptic engine', () => {
  hapticService.signalSuccess();

  expect(trigger.mock.calls).toEqual([
    ['impactHeavy', {enableVibrateFallback: true}],
  ]);
});
