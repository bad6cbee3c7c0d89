import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Platform} from 'react-native';

import {displayService} from '../../../src/services/native/displayService';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it('estimates the level if Android cannot read it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getBrightnessAsync.mockRejectedValue(new Error('SettingNotFoundException'));

  expect(await displayService.getBrightness()).toBe(0.5);
});

it('clears the override on Android instead of writing a level', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await displayService.restoreBrightness(0.3);

  expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  expect(setBrightnessAsync).not.toHaveBeenCalled();
});

it.each([0, 0.3])('writes the level %d back on iOS', async level => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await displayService.restoreBrightness(level);

  expect(setBrightnessAsync).toHaveBeenCalledWith(level);
});

it('keeps the screen awake', async () => {
  await displayService.setKeepAwake(true);

  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

it('lets the screen sleep again', async () => {
  await displayService.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
});
