import {NativeModules} from 'react-native';

// Only the native module is replaced, so that NetInfo's own reachability code runs.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  getCurrentState,
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
globalThis.fetch = jest.fn(async () => ({status: 204}));

const {networkService} = require('../../../src/services/native/networkService');

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', async (isConnected, expected) => {
  getCurrentState.mockResolvedValue({isConnected});

  expect(await networkService.isOnline()).toBe(expected);
});

it('requests no reachability URL', async () => {
  getCurrentState.mockResolvedValue({isConnected: true});

  await networkService.isOnline();

  expect(fetch).not.toHaveBeenCalled();
});
